import { memo, type ReactNode, type RefObject, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { RatingScale } from '../../../component/form/RatingScale';
import { useStableCallback } from '../../../component/form/useStableCallback';
import { Section } from '../../../component/layout/Section';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useIsMotionReduced } from '../../../component/theme/useIsMotionReduced';
import { MAX_FSS_RATING } from '../../../utils/logging/scales/fss';
import { findNextUnansweredIndex, type FssAnswers } from '../../../utils/logging/scales/fssAnswers';
import { FSS_WORDING } from '../../../utils/logging/scales/scaleWording';

/** The height above the next statement in which the previous answer stays visible. */
const PREVIOUS_ANSWER_HEIGHT = 108;

interface StatementProps {
  index: number;
  rating: number | null;
  onRate(index: number, rating: number): void;
}

interface FssStatementsProps {
  items: FssAnswers['items'];
  scrollRef: RefObject<ScrollView | null>;
  onChange(items: FssAnswers['items']): void;
}

const StatementFrame = styled(View)`
  padding-bottom: 8px;
`;

const Statement = memo(function Statement({ index, rating, onRate }: StatementProps): ReactNode {
  const title = `${index + 1}. ${FSS_WORDING.statements[index]}`;
  return (
    <Section title={title}>
      <RatingScale
        label={title}
        maxRating={MAX_FSS_RATING}
        lowestLabel={FSS_WORDING.lowestRatingLabel}
        highestLabel={FSS_WORDING.highestRatingLabel}
        value={rating}
        onChange={value => onRate(index, value)}
      />
    </Section>
  );
});

/** The nine statements, as sections of a `Screen`. A first answer scrolls to the next unanswered statement. */
export function FssStatements({ items, scrollRef, onChange }: FssStatementsProps): ReactNode {
  const { device } = usePlatform();
  const { isLargeText } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const offsetsRef = useRef<number[]>([]);

  function rateStatement(index: number, rating: number): void {
    const updatedItems = items.map((item, itemIndex) => (itemIndex === index ? rating : item));
    device.triggerHaptic('selection');
    onChange(updatedItems);
    const nextIndex = findNextUnansweredIndex(updatedItems, index);
    if (items[index] !== null || nextIndex === null) return;
    const offset = (offsetsRef.current[nextIndex] ?? 0) - (isLargeText ? 0 : PREVIOUS_ANSWER_HEIGHT);
    scrollRef.current?.scrollTo({ y: Math.max(offset, 0), animated: !isMotionReduced });
  }

  // A stable handler lets a tap re-render one statement instead of all 63 buttons.
  const onRate = useStableCallback(rateStatement);

  return (
    <>
      <Text variant={isLargeText ? 'secondary' : 'body'} color="textSecondary">
        {FSS_WORDING.instruction}
      </Text>
      {items.map((rating, index) => (
        <StatementFrame key={index} onLayout={event => (offsetsRef.current[index] = event.nativeEvent.layout.y)}>
          <Statement index={index} rating={rating} onRate={onRate} />
        </StatementFrame>
      ))}
    </>
  );
}
