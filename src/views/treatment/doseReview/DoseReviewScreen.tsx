import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Chip } from '../../../component/form/Chip';
import { WrappingRow } from '../../../component/layout/Flex';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useListDoseSpansQuery } from '../../../redux/treatment/doseEndpoints';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import { formatCount, joinDetails } from '../../../utils/text/format';
import { formatRegimen } from '../../../utils/treatment/dose/formatDose';
import { describeSpanDays } from '../../../utils/treatment/doseReview/describeSpan';
import { type DoseSpan, hasActiveDose } from '../../../utils/treatment/doseReview/doseSpans';
import {
  type BulkAnswer,
  confirmAllSpans,
  listBulkSpans,
  reviewSpan,
} from '../../../utils/treatment/doseReview/reviewSpans';
import type { RootScreenProps } from '../../routes/routeParams';
import { useDoseCommands } from '../dose/useDoseCommands';
import { SpanCard } from './SpanCard';

const BULK_ACTIONS: readonly { answer: BulkAnswer; label: string; message: string }[] = [
  { answer: 'as-planned', label: 'All as planned', message: 'Each planned day will count at its planned dose.' },
  {
    answer: 'every-day',
    label: 'All as last recorded',
    message:
      'Each dose will count for every day until the next record. If you stopped in between, answer that period first.',
  },
];

function SpanList({ range, spans }: { range: DateRange; spans: readonly DoseSpan[] }): ReactNode {
  const { formatRange } = useDateFormatter();
  const { requestConfirmation } = useFeedback();
  const { runCommand } = useDoseCommands();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const newestFirst = [...spans].reverse();
  const uncountedSpans = newestFirst.filter(span => span.unconfirmedDayCount + span.plannedDayCount > 0);
  const carriedSpans = newestFirst.filter(span => span.unconfirmedDayCount + span.plannedDayCount === 0);
  const orderedSpans = [...uncountedSpans, ...carriedSpans];
  const openSpan =
    spans.find(span => span.startDate === selectedDate) ??
    orderedSpans.find(span => !span.dose?.isContinuationUnknown) ??
    orderedSpans[0];
  const bulkActions =
    spans.length > 1 ? BULK_ACTIONS.filter(({ answer }) => listBulkSpans(spans, answer).length > 0) : [];

  async function confirmAll({ answer, message }: (typeof BULK_ACTIONS)[number]): Promise<void> {
    const countText = formatCount(listBulkSpans(spans, answer).length, 'period');
    if (!(await requestConfirmation({ title: `Confirm ${countText}?`, message, confirmLabel: `Confirm ${countText}` })))
      return;
    await runCommand(
      range,
      (records, { clock }) => Promise.resolve({ records: confirmAllSpans(records, spans, answer, clock) }),
      `${countText} confirmed`,
    );
  }

  function renderSpan(span: DoseSpan): ReactElement {
    if (span !== openSpan) {
      return (
        <ListRow
          key={span.startDate}
          title={formatRange(span)}
          subtitle={joinDetails([hasActiveDose(span) && formatRegimen(span.dose), describeSpanDays([span])])}
          onPress={() => setSelectedDate(span.startDate)}
        />
      );
    }
    return (
      <SpanCard
        key={span.startDate}
        span={span}
        onAnswer={async answer => {
          await runCommand(span, (records, context) => reviewSpan(records, span, answer, context), 'Answer saved');
          setSelectedDate(null);
        }}
      />
    );
  }

  return (
    <>
      <Text variant="control" color="textSecondary">
        Firn counts only what you tell it. Say what you took on these days to make your total exact.
      </Text>
      {bulkActions.length > 0 && (
        <WrappingRow>
          {bulkActions.map(action => (
            <Chip key={action.answer} label={action.label} onPress={() => confirmAll(action)} />
          ))}
        </WrappingRow>
      )}
      {uncountedSpans.length > 0 && (
        <Section title="With days left out of your total">
          <PagedListCard items={uncountedSpans} pluralNoun="periods" renderItem={renderSpan} />
        </Section>
      )}
      {carriedSpans.length > 0 && (
        <Section title="Counted at the dose before">
          <PagedListCard items={carriedSpans} pluralNoun="carried-over periods" renderItem={renderSpan} />
        </Section>
      )}
    </>
  );
}

export function DoseReviewScreen({ route, navigation }: RootScreenProps<'DoseReview'>): ReactNode {
  const { range } = route.params;
  return (
    <Screen title="Days with no record" onBack={navigation.goBack}>
      <QueryResult query={useListDoseSpansQuery(range)}>
        {spans =>
          spans.length > 0 ? (
            <SpanList range={range} spans={spans} />
          ) : (
            <EmptyState
              icon="calendar-check"
              title="Nothing left to review"
              message="Each of these days has a dose that you confirmed."
            >
              <Button label="Done" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryResult>
    </Screen>
  );
}
