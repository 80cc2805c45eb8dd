import { type ReactNode, useState } from 'react';

import { NameDialog, type NameDialogProps } from '../../../component/form/NameDialog';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import type { Symptom } from '../../../utils/logging/entry/types';

interface SymptomDialogProps extends Omit<NameDialogProps, 'initialName' | 'onSave'> {
  symptom: Symptom;
  onSave(symptom: Symptom): void;
}

/** Edits a new or stored custom symptom. */
export function SymptomDialog({ symptom, onSave, ...dialogProps }: SymptomDialogProps): ReactNode {
  const [isRespiratory, setIsRespiratory] = useState(symptom.isRespiratory);
  return (
    <NameDialog
      {...dialogProps}
      initialName={symptom.name}
      onSave={name => onSave({ ...symptom, name, isRespiratory })}
    >
      <ListCard>
        <SwitchRow
          label="Affects breathing"
          description="Asks for a breathlessness grade each time"
          isOn={isRespiratory}
          onChange={setIsRespiratory}
        />
      </ListCard>
    </NameDialog>
  );
}
