import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Button } from '../../component/form/Button';
import { Chip } from '../../component/form/Chip';
import { CheckboxChips } from '../../component/form/ChipGroup';
import type { Option } from '../../component/form/options';
import { SearchField } from '../../component/form/TextField';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { MAX_CHARTED_SYMPTOMS } from '../../utils/insights/chartDefinitions';
import { listFrequentSymptomIds } from '../../utils/insights/symptomSelection';
import type { SymptomFrequency } from '../../utils/insights/types';
import { getNameKey } from '../../utils/text/names';

const FREQUENT_CHIP_COUNT = 4;

interface SymptomChipsProps {
  symptoms: SymptomFrequency[];
  /** Null until the user chooses. */
  chosenIds: string[] | null;
  onChange(symptomIds: string[]): void;
}

interface ChartedSymptomsDialogProps extends SymptomChipsProps {
  chosenIds: string[];
  onClose(): void;
}

function toOption({ id, name }: SymptomFrequency): Option<string> {
  return { value: id, label: name };
}

function ChartedSymptomsDialog({ symptoms, chosenIds, onChange, onClose }: ChartedSymptomsDialogProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchKey = getNameKey(searchText);
  const matches = symptoms.filter(symptom => getNameKey(symptom.name).includes(searchKey));
  const renderGroup = (title: string, group: SymptomFrequency[]): ReactNode =>
    group.length > 0 && (
      <Section title={title}>
        <CheckboxChips label={title} options={group.map(toOption)} values={chosenIds} onChange={onChange} />
      </Section>
    );
  return (
    <Dialog title="Symptoms to chart" isTall footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <SearchField label="Search" value={searchText} onChange={setSearchText} />
      {renderGroup(
        'In this range, most frequent first',
        matches.filter(symptom => symptom.dayCount > 0),
      )}
      {renderGroup(
        'Logged earlier',
        matches.filter(symptom => symptom.dayCount === 0),
      )}
      {matches.length === 0 && <Text color="textSecondary">You have not logged a symptom with that name.</Text>}
    </Dialog>
  );
}

/** Chips for the most frequent symptoms and the chosen ones. A searchable dialog has the rest. */
export const SymptomChips = memo(function SymptomChips({
  symptoms,
  chosenIds,
  onChange,
}: SymptomChipsProps): ReactNode {
  const { showToast } = useFeedback();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const frequentIds = listFrequentSymptomIds(symptoms, FREQUENT_CHIP_COUNT);
  const chartedIds = chosenIds ?? listFrequentSymptomIds(symptoms);
  const visibleSymptoms = symptoms.filter(({ id }) => frequentIds.includes(id) || chartedIds.includes(id));
  if (symptoms.length === 0) return null;

  function chooseSymptoms(symptomIds: string[]): void {
    if (symptomIds.length <= MAX_CHARTED_SYMPTOMS) onChange(symptomIds);
    else showToast({ message: `The chart shows up to ${MAX_CHARTED_SYMPTOMS} symptoms. Untick one first.` });
  }

  return (
    <>
      <CheckboxChips
        label="Symptoms"
        options={visibleSymptoms.map(toOption)}
        values={chartedIds}
        onChange={chooseSymptoms}
      >
        {visibleSymptoms.length < symptoms.length && (
          <Chip label="Other symptoms" icon={Search} onPress={() => setIsDialogOpen(true)} />
        )}
      </CheckboxChips>
      {isDialogOpen && (
        <ChartedSymptomsDialog
          symptoms={symptoms}
          chosenIds={chartedIds}
          onChange={chooseSymptoms}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
});
