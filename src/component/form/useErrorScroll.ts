import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 12;

/** The mounted fields that currently show an error. */
export const ErrorScrollContext = createContext<Set<View> | null>(null);

export const InvalidSubmitCountContext = createContext(0);

interface ErrorScroll {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  invalidFields: Set<View>;
}

/** Scrolls to the topmost of `invalidFields` each time `invalidSubmitCount` increases. */
export function useErrorScroll(
  invalidSubmitCount: number,
  externalScrollRef?: RefObject<ScrollView | null>,
): ErrorScroll {
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (invalidSubmitCount === 0 || !content) return;
    let minOffset = Infinity;
    for (const field of invalidFields) {
      field.measureLayout(content, (_left, top) => {
        minOffset = Math.min(minOffset, top);
        scrollRef.current?.scrollTo({ y: Math.max(minOffset - SCROLL_MARGIN, 0), animated: false });
      });
    }
  }, [invalidSubmitCount, invalidFields, scrollRef]);

  return { scrollRef, contentRef, invalidFields };
}
