import type { PropsWithChildren, ReactNode } from 'react';

import { RadioChips } from '../../../component/form/ChipGroup';
import { toItemOptions } from '../../../component/form/options';
import type { Symptom } from '../../../utils/logging/entry/types';
import { useDraftSelector } from './EntryFormProvider';

interface SymptomChipsProps {
  label: string;
  symptoms: readonly Symptom[];
  onSelect(symptom: Symptom): void;
}

export function SymptomChips({ label, symptoms, onSelect, children }: PropsWithChildren<SymptomChipsProps>): ReactNode {
  const selectedId = useDraftSelector(draft => draft.symptom?.id ?? null);

  function selectSymptom(symptomId: string): void {
    const symptom = symptoms.find(({ id }) => id === symptomId);
    if (symptom) onSelect(symptom);
  }

  return (
    <RadioChips label={label} options={toItemOptions(symptoms)} value={selectedId} onChange={selectSymptom}>
      {children}
    </RadioChips>
  );
}
