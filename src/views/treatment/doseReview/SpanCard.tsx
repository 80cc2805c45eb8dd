import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { capitalizeFirstLetter, joinDetails } from '../../../utils/text/format';
import {
  describeSpanDays,
  describeSpanPlan,
  getSpanQuestion,
  listSpanChoices,
} from '../../../utils/treatment/doseReview/describeSpan';
import type { DoseSpan, SpanAnswer } from '../../../utils/treatment/doseReview/doseSpans';

export function SpanCard({ span, onAnswer }: { span: DoseSpan; onAnswer(answer: SpanAnswer): void }): ReactNode {
  const formatter = useDateFormatter();
  const planText = describeSpanPlan(span);
  return (
    <Card>
      <Column gap={4}>
        <Text variant="heading" aria-live="polite">
          {getSpanQuestion(span, useToday(), formatter)}
        </Text>
        <Text variant="secondary">{joinDetails([capitalizeFirstLetter(span.drug), describeSpanDays([span])])}</Text>
        {planText && <Text variant="secondary">{planText}</Text>}
        {span.dose?.isContinuationUnknown && (
          <Text variant="secondary">You were not sure, so these days are left out.</Text>
        )}
      </Column>
      <Column>
        {listSpanChoices(span).map(({ value, label }) => (
          <Button key={value} variant="secondary" isCompact label={label} onPress={() => onAnswer(value)} />
        ))}
      </Column>
    </Card>
  );
}
