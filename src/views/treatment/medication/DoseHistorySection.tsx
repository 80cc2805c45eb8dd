import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useCountSeriesIntakesQuery } from '../../../redux/treatment/medicationEndpoints';
import { joinDetails } from '../../../utils/text/format';
import { describeFrequency } from '../../../utils/treatment/medication/describeSchedule';
import type { IntakeCounts, Medication, MedicationSeries } from '../../../utils/treatment/medication/types';

function DoseRow({ row, counts }: { row: Medication; counts: IntakeCounts | undefined }): ReactNode {
  const { navigate } = useNavigation();
  const { formatMediumDate, formatRange, formatTime } = useDateFormatter();
  const { id, seriesId, dose, startDate, stopDate } = row;
  const title = joinDetails([dose || 'No dose entered', describeFrequency(row, formatTime)]);
  const period = stopDate ? formatRange({ startDate, endDate: stopDate }) : `From ${formatMediumDate(startDate)}`;
  const countsText = counts && `${counts.takenCount} taken · ${counts.skippedCount} skipped`;
  return (
    <ListRow
      title={title}
      subtitle={period}
      accessibleName={[title, period, countsText].filter(Boolean).join(', ')}
      onPress={() => navigate('MedicationForm', { seriesId, medicationId: id })}
    >
      {countsText && <Text variant="secondary">{countsText}</Text>}
    </ListRow>
  );
}

export function DoseHistorySection({ series }: { series: MedicationSeries }): ReactNode {
  const intakeCounts = useCountSeriesIntakesQuery(series.id).data;
  return (
    <Section title="Dose history">
      <PagedListCard
        items={[...series.rows].reverse()}
        pluralNoun="doses"
        renderItem={row => (
          <DoseRow key={row.id} row={row} counts={intakeCounts?.find(counts => counts.medicationId === row.id)} />
        )}
      />
    </Section>
  );
}
