import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { SearchField } from '../../../component/form/TextField';
import { Section } from '../../../component/layout/Section';
import { useMutation } from '../../../redux/hooks';
import { addSymptomMutation, useListSymptomsQuery } from '../../../redux/logging/catalogEndpoints';
import { groupSymptoms } from '../../../utils/logging/entry/symptomChoices';
import type { Symptom } from '../../../utils/logging/entry/types';
import { createCustomItem } from '../../../utils/record/catalogNames';
import { useAction } from '../../hooks/useAction';
import { SymptomDialog } from '../customLists/SymptomDialog';

interface SymptomListDialogProps {
  title: string;
  /** Takes the pinned position of "Add custom symptom", which then follows the list. */
  footer?: ReactNode;
  renderChoices(groupTitle: string, symptoms: Symptom[]): ReactNode;
  onCustomSymptomAdded(symptom: Symptom): unknown;
  onClose(): void;
}

function SymptomGroups({
  searchText,
  renderChoices,
}: Pick<SymptomListDialogProps, 'renderChoices'> & { searchText: string }): ReactNode {
  function renderGroups(symptoms: Symptom[]): ReactNode {
    const groups = groupSymptoms(symptoms, searchText);
    if (groups.length === 0) {
      return <EmptyState icon="search-x" title="No symptom has that name." message="You can add it as your own." />;
    }
    return groups.map(group => (
      <Section key={group.title} title={group.title}>
        {renderChoices(group.title, group.symptoms)}
      </Section>
    ));
  }

  return <QueryResult query={useListSymptomsQuery()}>{renderGroups}</QueryResult>;
}

/** Every symptom by group, with a search field and a way to add a custom one. */
export function SymptomListDialog({
  title,
  footer,
  renderChoices,
  onCustomSymptomAdded,
  onClose,
}: SymptomListDialogProps): ReactNode {
  const addSymptom = useMutation(addSymptomMutation);
  const runAction = useAction();
  const [searchText, setSearchText] = useState('');
  const [newSymptom, setNewSymptom] = useState<Symptom | null>(null);

  async function saveCustomSymptom(symptom: Symptom): Promise<void> {
    await onCustomSymptomAdded(await addSymptom(symptom));
    setSearchText('');
    setNewSymptom(null);
  }

  if (newSymptom) {
    return (
      <SymptomDialog
        title="Custom symptom"
        saveLabel="Add symptom"
        symptom={newSymptom}
        onSave={symptom => runAction(() => saveCustomSymptom(symptom))}
        onClose={() => setNewSymptom(null)}
      />
    );
  }

  const addButton = (
    <Button
      variant="secondary"
      label="Add custom symptom"
      icon="plus"
      onPress={() => setNewSymptom({ ...createCustomItem(searchText), isRespiratory: false })}
    />
  );
  return (
    <Dialog title={title} isTall footer={footer ?? addButton} onClose={onClose}>
      <SearchField label="Search" value={searchText} onChange={setSearchText} />
      <SymptomGroups searchText={searchText} renderChoices={renderChoices} />
      {footer && addButton}
    </Dialog>
  );
}
