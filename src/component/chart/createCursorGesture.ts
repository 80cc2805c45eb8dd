import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/** The default of 500 ms would ignore a slow tap. */
const MAX_TAP_DURATION_MS = 10_000;

/** Reports the x coordinate of a tap or a horizontal drag. A drag that starts vertically is left to the scroll view. */
export function createCursorGesture(onMove: (x: number) => void): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onMove(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => onMove(x));
  return Gesture.Race(drag, tap);
}
