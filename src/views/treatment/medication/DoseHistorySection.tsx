import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RecordCounts } from '../../../api/treatment/medication/intakeQueries';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useCountRecordsByPeriodQuery } from '../../../redux/treatment/medicationEndpoints';
import { joinDetails } from '../../../utils/text/format';
import { describePeriod } from '../../../utils/treatment/medication/describeSchedule';
import { describePeriodEnd } from '../../../utils/treatment/medication/medicationStatus';
import type { Medication, MedicationPeriod } from '../../../utils/treatment/medication/types';

interface PeriodRowProps {
  medicationId: string;
  period: MedicationPeriod;
  counts: RecordCounts | undefined;
}

function formatCounts({ takenCount, skippedCount }: RecordCounts): string {
  return `${takenCount} taken · ${skippedCount} skipped`;
}

function PeriodRow({ medicationId, period, counts }: PeriodRowProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatMediumDate, formatRange, formatTime } = useDateFormatter();
  const { startDate, endDate } = period;
  const title = describePeriod(period, formatTime) || 'No dose entered';
  const dates = endDate ? formatRange({ startDate, endDate }) : `From ${formatMediumDate(startDate)}`;
  const details = joinDetails([counts && formatCounts(counts), describePeriodEnd(period, useToday())]);
  return (
    <ListRow
      title={title}
      subtitle={dates}
      accessibleName={[title, dates, details].filter(Boolean).join(', ')}
      onPress={() => navigate('MedicationForm', { medicationId, periodId: period.id })}
    >
      {details ? <Text variant="secondary">{details}</Text> : null}
    </ListRow>
  );
}

export function DoseHistorySection({ medication }: { medication: Medication }): ReactNode {
  const recordCounts = useCountRecordsByPeriodQuery(medication.id).data;
  const findCounts = (periodId: string | null): RecordCounts | undefined =>
    recordCounts?.find(counts => counts.periodId === periodId);
  const outsideCounts = findCounts(null);
  return (
    <Section title="Dose history">
      <PagedListCard
        items={[...medication.periods].reverse()}
        pluralNoun="doses"
        renderItem={period => (
          <PeriodRow key={period.id} medicationId={medication.id} period={period} counts={findCounts(period.id)} />
        )}
      />
      {outsideCounts && <Text variant="secondary">{`Outside these dates: ${formatCounts(outsideCounts)}`}</Text>}
    </Section>
  );
}
