import { type ReactNode, useState } from 'react';

import type { Insights } from '../../api/insights/loadInsights';
import { Dialog } from '../../component/feedback/Dialog';
import { Button } from '../../component/form/Button';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { toItemOptions } from '../../component/form/options';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { useMutation } from '../../redux/hooks';
import { saveRowSelectionMutation } from '../../redux/insights/insightsEndpoints';
import {
  DEFAULT_ROW_SELECTION,
  resolveChartedMedicationIds,
  resolveChosenSymptomIds,
} from '../../utils/insights/rowSelection';
import { useAction } from '../hooks/useAction';
import { SymptomPicker } from './SymptomPicker';

/** Saves the choice when it closes, by any means. */
function RowsDialog({ insights, onClose }: { insights: Insights; onClose(): void }): ReactNode {
  const { symptoms, range, rowSelection } = insights;
  const runAction = useAction();
  const saveRowSelection = useMutation(saveRowSelectionMutation);
  const [selection, setSelection] = useState(rowSelection);
  const medications = insights.medications.map(item => item.medication);
  const medicationIds = resolveChartedMedicationIds(medications, range, selection);

  function chooseMedications(ids: string[]): void {
    const switchedIds = [...ids, ...medicationIds].filter(id => ids.includes(id) !== medicationIds.includes(id));
    const switches = Object.fromEntries(switchedIds.map(id => [id, ids.includes(id)]));
    setSelection({ ...selection, isChartedByMedicationId: { ...selection.isChartedByMedicationId, ...switches } });
  }

  function saveAndClose(): void {
    onClose();
    if (selection !== rowSelection) {
      void runAction(() => saveRowSelection(selection), {
        failureMessage: 'Could not save your choice of rows.',
      });
    }
  }

  return (
    <Dialog title="Choose rows" isTall footer={<Button label="Done" onPress={saveAndClose} />} onClose={saveAndClose}>
      <SymptomPicker
        symptoms={symptoms}
        chosenIds={resolveChosenSymptomIds(symptoms, selection)}
        onChange={symptomIds => setSelection({ ...selection, symptomIds })}
      />
      {medications.length > 0 && (
        <Section title="Medications">
          <CheckboxChips
            label="Medications"
            options={toItemOptions(medications)}
            values={medicationIds}
            onChange={chooseMedications}
          />
        </Section>
      )}
      <Text variant="secondary">
        Fatigue (FSS), breathlessness (mMRC) and your steroid dose appear whenever you have logged them.
      </Text>
      <Button variant="text" isCompact label="Let Firn choose" onPress={() => setSelection(DEFAULT_ROW_SELECTION)} />
    </Dialog>
  );
}

export function ChooseRowsButton({ insights }: { insights: Insights }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" isCompact label="Choose rows" onPress={() => setIsOpen(true)} />
      {isOpen && <RowsDialog insights={insights} onClose={() => setIsOpen(false)} />}
    </>
  );
}
