import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { joinDetails } from '../../../utils/text/format';
import { describeFrequency } from '../../../utils/treatment/medication/describeSchedule';
import { describeSeriesStatus, getCurrentRow } from '../../../utils/treatment/medication/seriesStatus';
import type { MedicationSeries } from '../../../utils/treatment/medication/types';

interface SeriesListProps {
  seriesList: readonly MedicationSeries[];
}

function MedicationList({ seriesList }: SeriesListProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  return (
    <PagedListCard
      items={seriesList}
      pluralNoun="medications"
      renderItem={series => {
        const row = getCurrentRow(series, today);
        const regimen = joinDetails([row.dose, describeFrequency(row, formatTime)]);
        const status = describeSeriesStatus(series, today, formatDate);
        return (
          <ListRow
            key={series.id}
            icon={Tablets}
            title={series.name}
            subtitle={regimen}
            accessibleName={[series.name, regimen, status].filter(Boolean).join(', ')}
            onPress={() => navigate('Medication', { seriesId: series.id })}
          >
            <Text variant="secondary">{status}</Text>
          </ListRow>
        );
      }}
    />
  );
}

export function CurrentMedicationsSection({ seriesList }: SeriesListProps): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Medications">
      {seriesList.length > 0 ? (
        <MedicationList seriesList={seriesList} />
      ) : (
        <Card>
          <Text variant="control" color="textSecondary">
            No current medications. Add tablets, injections, inhalers or drops to see what is due and to list them in
            your reports.
          </Text>
        </Card>
      )}
      <Button variant="secondary" label="Add medication" icon={Plus} onPress={() => navigate('MedicationForm')} />
    </Section>
  );
}

export function StoppedMedicationsSection({ seriesList }: SeriesListProps): ReactNode {
  if (seriesList.length === 0) return null;
  return (
    <Section title="Stopped medications">
      <MedicationList seriesList={seriesList} />
    </Section>
  );
}
