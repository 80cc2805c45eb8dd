import type { ReactNode } from 'react';

import { Card } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import type { DateRange } from '../../utils/date/types';
import { type CumulativeDose, describeCumulativeDose } from '../../utils/treatment/dose/cumulativeDose';
import type { DoseSpan } from '../../utils/treatment/doseReview/doseSpans';
import { DoseReviewCard } from '../treatment/doseReview/DoseReviewLink';

interface CumulativeDoseSectionProps {
  cumulativeDose: CumulativeDose;
  range: DateRange;
  spans: readonly DoseSpan[];
}

export function CumulativeDoseSection({ cumulativeDose, range, spans }: CumulativeDoseSectionProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const { total, notes } = describeCumulativeDose(cumulativeDose);
  return (
    <Section title="Cumulative dose">
      <Card gap={4}>
        <Text variant="secondary">{formatRange(range)}</Text>
        <Text>{total}</Text>
        {notes.length > 0 && <Text variant="secondary">{notes.join(' ')}</Text>}
      </Card>
      <DoseReviewCard range={range} spans={spans} />
    </Section>
  );
}
