import { type ReactElement, useState } from 'react';
import { Animated, ScrollView, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 10;
const PANEL_WIDTH = 88;
const SLIDE_DURATION_MS = 150;

interface RowSwipe<Row> {
  /** The horizontal offset of the swiped row. */
  offset: Animated.Value;
  /** Names the row under a new touch, or null if that row cannot be swiped. */
  setTouchedRow(row: Row | null): void;
  /** Releasing a swipe over a row can also fire its onPress. */
  isSwiping(): boolean;
  /** The list's scroll view, with the gesture attached. */
  renderScrollView(props: ScrollViewProps): ReactElement;
}

function createRowSwipe<Row>(
  onSwipedRowChange: (row: Row | null) => void,
  onSwipe: (row: Row) => Promise<unknown>,
): RowSwipe<Row> {
  const offset = new Animated.Value(0);
  let touchedRow: Row | null = null;
  let swipedRow: Row | null = null;

  const slideTo = (toValue: number, onEnd?: Animated.EndCallback): void =>
    Animated.timing(offset, { toValue, duration: SLIDE_DURATION_MS, useNativeDriver: false }).start(onEnd);

  async function finishSwipe(isComplete: boolean): Promise<void> {
    if (swipedRow && isComplete) {
      slideTo(-PANEL_WIDTH);
      await onSwipe(swipedRow);
    }
    // A new swipe interrupts this animation, and keeps its own row.
    slideTo(0, ({ finished }) => finished && onSwipedRowChange((swipedRow = null)));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      offset.setValue(0);
      onSwipedRowChange((swipedRow = touchedRow));
    })
    .onUpdate(({ translationX }) => offset.setValue(Math.min(Math.max(translationX, -PANEL_WIDTH), 0)))
    .onEnd(({ translationX }, isReleased) => void finishSwipe(isReleased && translationX < -PANEL_WIDTH / 2))
    .onFinalize(() => (touchedRow = null));

  return {
    offset,
    setTouchedRow: row => (touchedRow = row),
    isSwiping: () => swipedRow !== null,
    renderScrollView: props => (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <ScrollView {...props} />
      </GestureDetector>
    ),
  };
}

/**
 * One left-swipe gesture for a whole list, so that a row has no handler and no animated value until it is swiped.
 * The row stays open until the stable callback `onSwipe` resolves.
 */
export function useRowSwipe<Row>(
  onSwipe: (row: Row) => Promise<unknown>,
): [swipedRow: Row | null, swipe: RowSwipe<Row>] {
  const [swipedRow, setSwipedRow] = useState<Row | null>(null);
  const [swipe] = useState(() => createRowSwipe<Row>(setSwipedRow, onSwipe));
  return [swipedRow, swipe];
}
