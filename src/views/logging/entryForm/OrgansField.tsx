import type { ReactNode } from 'react';

import { CheckboxChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { ORGAN_NAMES } from '../../../utils/logging/entry/organs';
import { useDraftField, useEntryForm } from './EntryFormProvider';

export function OrgansField({ error }: { error?: string }): ReactNode {
  const { orderedOrganIds } = useEntryForm();
  const [organIds, setOrganIds] = useDraftField('organIds');
  const options = orderedOrganIds.map(value => ({ value, label: ORGAN_NAMES[value] }));
  return (
    <Field label="Organs" error={error}>
      <CheckboxChips label="Organs" options={options} values={organIds} onChange={setOrganIds} />
    </Field>
  );
}
