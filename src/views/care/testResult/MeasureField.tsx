import { type ReactNode, useState } from 'react';

import { Chip } from '../../../component/form/Chip';
import { RadioChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { NameDialog } from '../../../component/form/NameDialog';
import { BUILT_IN_MEASURES } from '../../../utils/care/testResult/builtInMeasures';
import type { MeasureWithUnits } from '../../../utils/care/testResult/types';
import { findItemBySynonym } from '../../../utils/record/builtInItems';
import { createId } from '../../../utils/record/createId';

interface MeasureFieldProps {
  measures: MeasureWithUnits[];
  /** A new custom measure is absent from `measures`. It is stored with its first result. */
  value: MeasureWithUnits | null;
  error?: string;
  onChange(measure: MeasureWithUnits): void;
}

export function MeasureField({ measures, value, error, onChange }: MeasureFieldProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A custom measure is offered only while it has results, so deleting them removes it from the list.
  const offeredMeasures = [
    ...Object.keys(BUILT_IN_MEASURES).flatMap(id => measures.find(measure => measure.id === id) ?? []),
    ...measures.filter(({ isCustom, usedUnits }) => isCustom && usedUnits.length > 0),
  ];
  if (value && !offeredMeasures.includes(value)) offeredMeasures.push(value);

  function selectByName(name: string): void {
    const measure = findItemBySynonym([...new Set([...offeredMeasures, ...measures])], BUILT_IN_MEASURES, name);
    if (measure !== value)
      onChange(measure ?? { id: createId(), name, isCustom: true, isHidden: false, usedUnits: [] });
    setIsDialogOpen(false);
  }

  return (
    <Field label="Test" error={error}>
      <RadioChips
        label="Test"
        options={offeredMeasures.map(({ name }) => ({ value: name, label: name }))}
        value={value?.name ?? null}
        onChange={selectByName}
      >
        <Chip label="Other test" icon="plus" onPress={() => setIsDialogOpen(true)} />
      </RadioChips>
      {isDialogOpen && (
        <NameDialog
          title="Other test"
          saveLabel="Add test"
          onSave={selectByName}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
}
