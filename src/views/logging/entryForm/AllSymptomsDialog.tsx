import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { SearchField } from '../../../component/form/TextField';
import { Section } from '../../../component/layout/Section';
import { useAddSymptomMutation, useListSymptomsQuery } from '../../../redux/logging/catalogEndpoints';
import { groupSymptoms } from '../../../utils/logging/entry/symptomChoices';
import type { Symptom } from '../../../utils/logging/entry/types';
import { createCustomItem } from '../../../utils/record/catalogNames';
import { useAction } from '../../hooks/useAction';
import { SymptomDialog } from '../customLists/SymptomDialog';
import { SymptomChips } from './SymptomChips';

interface AllSymptomsDialogProps {
  onSelect(symptom: Symptom): void;
  onClose(): void;
}

export function AllSymptomsDialog({ onSelect, onClose }: AllSymptomsDialogProps): ReactNode {
  const query = useListSymptomsQuery();
  const [addSymptom] = useAddSymptomMutation();
  const runAction = useAction();
  const [searchText, setSearchText] = useState('');
  const [newSymptom, setNewSymptom] = useState<Symptom | null>(null);

  if (newSymptom) {
    return (
      <SymptomDialog
        title="Custom symptom"
        saveLabel="Add symptom"
        symptom={newSymptom}
        onSave={symptom => runAction(() => addSymptom(symptom).unwrap().then(onSelect))}
        onClose={() => setNewSymptom(null)}
      />
    );
  }

  function renderGroups(symptoms: Symptom[]): ReactNode {
    const groups = groupSymptoms(symptoms, searchText);
    if (groups.length === 0) {
      return <EmptyState icon={SearchX} title="No symptom has that name." message="You can add it as your own." />;
    }
    return groups.map(group => (
      <Section key={group.title} title={group.title}>
        <SymptomChips label={group.title} symptoms={group.symptoms} onSelect={onSelect} />
      </Section>
    ));
  }

  const addButton = (
    <Button
      variant="secondary"
      label="Add custom symptom"
      icon={Plus}
      onPress={() => setNewSymptom({ ...createCustomItem(searchText), isRespiratory: false })}
    />
  );
  return (
    <Dialog title="All symptoms" isTall footer={addButton} onClose={onClose}>
      <SearchField label="Search" value={searchText} onChange={setSearchText} />
      <QueryResult query={query}>{renderGroups}</QueryResult>
    </Dialog>
  );
}
