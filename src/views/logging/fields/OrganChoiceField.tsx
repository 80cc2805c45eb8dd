import type { ReactNode } from 'react';

import { CheckboxChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { ORGAN_NAMES, type OrganId } from '../../../utils/logging/entry/organs';

interface OrganChoiceFieldProps {
  orderedOrganIds: readonly OrganId[];
  values: readonly OrganId[];
  error?: string;
  onChange(organIds: OrganId[]): void;
}

export function OrganChoiceField({ orderedOrganIds, values, error, onChange }: OrganChoiceFieldProps): ReactNode {
  const options = orderedOrganIds.map(value => ({ value, label: ORGAN_NAMES[value] }));
  return (
    <Field label="Organs" error={error}>
      <CheckboxChips label="Organs" options={options} values={values} onChange={onChange} />
    </Field>
  );
}
