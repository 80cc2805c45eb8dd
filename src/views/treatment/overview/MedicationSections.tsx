import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ListedDrug } from '../../../api/treatment/overview/loadDrugLists';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { describeSteroidSummary, type SteroidSummary } from '../../../utils/treatment/dose/steroidSummary';
import { describePeriod } from '../../../utils/treatment/medication/describeSchedule';
import { describeMedicationStatus, getCurrentPeriod } from '../../../utils/treatment/medication/medicationStatus';
import type { MedicationLog } from '../../../utils/treatment/medication/types';

interface DrugListProps {
  drugs: readonly ListedDrug[];
}

function SteroidSummaryRow({ summary }: { summary: SteroidSummary }): ReactNode {
  const { navigate } = useNavigation();
  const { title, details } = describeSteroidSummary(summary, useToday(), useDateFormatter());
  return <ListRow icon="pill" title={title} subtitle={details} onPress={() => navigate('Steroid')} />;
}

function MedicationRow({ log }: { log: MedicationLog }): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  const { id, name } = log.medication;
  const regimen = describePeriod(getCurrentPeriod(log, today), formatTime);
  const status = describeMedicationStatus(log, today, formatDate);
  return (
    <ListRow
      icon="tablets"
      title={name}
      subtitle={regimen}
      accessibleName={[name, regimen, status].filter(Boolean).join(', ')}
      onPress={() => navigate('Medication', { medicationId: id })}
    >
      <Text variant="secondary">{status}</Text>
    </ListRow>
  );
}

function DrugList({ drugs }: DrugListProps): ReactNode {
  return (
    <PagedListCard
      items={drugs}
      pluralNoun="medications"
      renderItem={drug =>
        'medication' in drug ? (
          <MedicationRow key={drug.medication.id} log={drug} />
        ) : (
          <SteroidSummaryRow key="steroid" summary={drug} />
        )
      }
    />
  );
}

export function CurrentMedicationsSection({ drugs, hasSteroid }: DrugListProps & { hasSteroid: boolean }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Medications">
      {drugs.length > 0 ? (
        <DrugList drugs={drugs} />
      ) : (
        <Card>
          <Text variant="control" color="textSecondary">
            No current medications. Add tablets, injections, inhalers or drops to see what is due and to list them in
            your reports.
          </Text>
        </Card>
      )}
      <Button variant="secondary" label="Add medication" icon="plus" onPress={() => navigate('MedicationForm')} />
      {!hasSteroid && (
        <Button variant="secondary" label="Add steroid tablets" icon="plus" onPress={() => navigate('Steroid')} />
      )}
    </Section>
  );
}

export function StoppedMedicationsSection({ drugs }: DrugListProps): ReactNode {
  if (drugs.length === 0) return null;
  return (
    <Section title="Stopped medications">
      <DrugList drugs={drugs} />
    </Section>
  );
}
