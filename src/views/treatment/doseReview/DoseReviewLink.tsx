import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { useListDoseSpansQuery } from '../../../redux/treatment/doseEndpoints';
import type { DateRange } from '../../../utils/date/types';
import { joinDetails } from '../../../utils/text/format';
import { describeSpanDays } from '../../../utils/treatment/doseReview/describeSpan';
import type { DoseSpan } from '../../../utils/treatment/doseReview/doseSpans';

interface DoseReviewProps {
  range: DateRange;
  spans: readonly DoseSpan[];
}

export function DoseReviewRow({ range, spans }: DoseReviewProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatMediumDate } = useDateFormatter();
  // A span is reviewed whole, so its counts can exceed those of the total for `range`.
  const firstDate = spans[0]?.startDate ?? range.startDate;
  return (
    <ListRow
      icon="list-checks"
      title="Review days with no record"
      subtitle={joinDetails([
        describeSpanDays(spans),
        firstDate < range.startDate && `counted from ${formatMediumDate(firstDate)}`,
      ])}
      onPress={() => navigate('DoseReview', { range })}
    />
  );
}

/** Leads to the review of `range`. It is absent if no day needs one. */
export function DoseReviewCard(props: DoseReviewProps): ReactNode {
  if (props.spans.length === 0) return null;
  return (
    <ListCard>
      <DoseReviewRow {...props} />
    </ListCard>
  );
}

/** A `DoseReviewCard` that loads its own spans. */
export function DoseReviewLink({ range: { startDate, endDate } }: { range: DateRange }): ReactNode {
  const range = { startDate, endDate };
  return <DoseReviewCard range={range} spans={useListDoseSpansQuery(range).currentData ?? []} />;
}
