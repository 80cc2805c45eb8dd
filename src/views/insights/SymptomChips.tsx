import { type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { Button } from '../../component/form/Button';
import { Chip } from '../../component/form/Chip';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { toItemOptions } from '../../component/form/options';
import { SymptomPicker, type SymptomPickerProps, useSymptomLimit } from './SymptomPicker';

const LEADING_CHIP_COUNT = 6;

/** Chips for the first of `symptoms` and the chosen ones. A dialog has the rest. */
export function SymptomChips(props: SymptomPickerProps): ReactNode {
  const { symptoms, chosenIds, onChange } = props;
  const chooseSymptoms = useSymptomLimit(onChange);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const options = toItemOptions(
    symptoms.filter(({ id }, index) => index < LEADING_CHIP_COUNT || chosenIds.includes(id)),
  );
  return (
    <>
      <CheckboxChips label="Symptoms" options={options} values={chosenIds} onChange={chooseSymptoms}>
        {options.length < symptoms.length && (
          <Chip label="Other symptoms" icon="search" onPress={() => setIsDialogOpen(true)} />
        )}
      </CheckboxChips>
      {isDialogOpen && (
        <Dialog
          title="Symptoms to chart"
          isTall
          footer={<Button label="Done" onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <SymptomPicker {...props} />
        </Dialog>
      )}
    </>
  );
}
