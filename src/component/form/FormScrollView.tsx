import { createContext, type PropsWithChildren, type ReactNode, type RefObject, useMemo, useRef } from 'react';
import { ScrollView, type View } from 'react-native';

const SCROLL_MARGIN = 12;

interface FocusTracker {
  /** Keeps `field` visible until `releaseField`. Call it again when the field's size changes. */
  revealField(field: View | null): void;
  releaseField(field: View | null): void;
}

export const FocusTrackerContext = createContext<FocusTracker | null>(null);

/**
 * A scroll view that keeps the focused field above the keyboard. `KeyboardAvoidingView` only shrinks the viewport,
 * and iOS does not scroll to a multiline input.
 */
export function FormScrollView({
  scrollRef: externalScrollRef,
  onScroll,
  children,
}: PropsWithChildren<{ scrollRef?: RefObject<ScrollView | null>; onScroll?(offset: number): void }>): ReactNode {
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const focusTracker = useMemo(
    (): FocusTracker => ({
      revealField(field) {
        focusedFieldRef.current = field;
        field?.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) =>
          scrollRef.current?.getNativeScrollRef()?.measureInWindow((_left, viewportTop, _width, viewportHeight) => {
            const overflow = fieldTop + fieldHeight + SCROLL_MARGIN - (viewportTop + viewportHeight);
            if (overflow > 0) scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + overflow, animated: false });
          }),
        );
      },
      releaseField(field) {
        if (focusedFieldRef.current === field) focusedFieldRef.current = null;
      },
    }),
    [scrollRef],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(scrollOffsetRef.current);
      }}
      onLayout={() => focusTracker.revealField(focusedFieldRef.current)}
    >
      <FocusTrackerContext value={focusTracker}>{children}</FocusTrackerContext>
    </ScrollView>
  );
}
