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
import { describePeriod } from '../../../utils/treatment/medication/describeSchedule';
import { describeMedicationStatus, getCurrentPeriod } from '../../../utils/treatment/medication/medicationStatus';
import type { MedicationLog } from '../../../utils/treatment/medication/types';

interface MedicationListProps {
  logs: readonly MedicationLog[];
}

function MedicationList({ logs }: MedicationListProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  return (
    <PagedListCard
      items={logs}
      pluralNoun="medications"
      renderItem={log => {
        const regimen = describePeriod(getCurrentPeriod(log, today), formatTime);
        const status = describeMedicationStatus(log, today, formatDate);
        return (
          <ListRow
            key={log.medication.id}
            icon={Tablets}
            title={log.medication.name}
            subtitle={regimen}
            accessibleName={[log.medication.name, regimen, status].filter(Boolean).join(', ')}
            onPress={() => navigate('Medication', { medicationId: log.medication.id })}
          >
            <Text variant="secondary">{status}</Text>
          </ListRow>
        );
      }}
    />
  );
}

export function CurrentMedicationsSection({ logs }: MedicationListProps): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Medications">
      {logs.length > 0 ? (
        <MedicationList logs={logs} />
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

export function StoppedMedicationsSection({ logs }: MedicationListProps): ReactNode {
  if (logs.length === 0) return null;
  return (
    <Section title="Stopped medications">
      <MedicationList logs={logs} />
    </Section>
  );
}
