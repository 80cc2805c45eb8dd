import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { CheckboxChips } from '../../../component/form/ChipGroup';
import { toItemOptions } from '../../../component/form/options';
import { changeRows, getRowValues } from '../../../utils/logging/dayLog/dayLogDraft';
import type { Symptom } from '../../../utils/logging/entry/types';
import { SymptomListDialog } from '../fields/SymptomListDialog';
import { useDayLog } from './DayLogProvider';

/** Edits which rows are checked. Closing it in any way applies the choice, so that no tap is lost. */
export function AddSymptomsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { data, getDraft, updateDraft, reloadData } = useDayLog();
  const listCheckedIds = (): string[] =>
    data.rows.filter(row => getRowValues(row, getDraft()).isChecked).map(row => row.symptom.id);
  const [selectedIds, setSelectedIds] = useState(listCheckedIds);

  async function selectCustomSymptom({ id }: Symptom): Promise<void> {
    await reloadData();
    setSelectedIds(ids => [...ids, id]);
  }

  function applySelection(): void {
    const checkedIds = listCheckedIds();
    for (const isChecked of [true, false]) {
      const rows = data.rows.filter(
        ({ symptom: { id } }) => selectedIds.includes(id) === isChecked && checkedIds.includes(id) !== isChecked,
      );
      if (rows.length > 0) updateDraft(draft => changeRows(draft, rows, { isChecked }));
    }
    onClose();
  }

  return (
    <SymptomListDialog
      title="Add symptoms"
      footer={<Button label="Done" onPress={applySelection} />}
      renderChoices={(label, symptoms) => (
        <CheckboxChips label={label} options={toItemOptions(symptoms)} values={selectedIds} onChange={setSelectedIds} />
      )}
      onCustomSymptomAdded={selectCustomSymptom}
      onClose={applySelection}
    />
  );
}
