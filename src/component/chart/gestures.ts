import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

/** The default of 500 ms would ignore a slow tap. */
const MAX_TAP_DURATION_MS = 10_000;

/** `onTap` receives the x coordinate within the view. */
export function createTapGesture(onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x }) => onTap(x));
}

/** The gesture fails if it starts vertically, which leaves it to the scroll view. */
export function createHorizontalDragGesture(onDrag: (x: number) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(x));
}
