import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { type DescribedOption, RadioList } from '../../../component/form/RadioList';
import { COUGH_CHARACTERS, LESION_TYPES } from '../../../utils/logging/entry/characteristics';
import { getVisibleFields } from '../../../utils/logging/entry/visibleFields';
import { MMRC_WORDING } from '../../../utils/logging/scales/scaleWording';
import { useDraftField, useDraftSelector, useEntryForm } from './EntryFormProvider';
import { OptionalChoiceField } from './OptionalChoiceField';

function createDescribedOptions<Value extends string>(
  wording: Record<Value, { label: string; description: string }>,
): DescribedOption<Value>[] {
  return (Object.keys(wording) as Value[]).map(value => ({ value, ...wording[value] }));
}

function MmrcField({ error }: { error?: string }): ReactNode {
  const { lastMmrc } = useEntryForm();
  const [mmrc, setMmrc] = useDraftField('mmrc');
  const label = 'Breathlessness (mMRC)';
  const options = MMRC_WORDING.grades.map((description, grade) => ({
    value: grade,
    label: `Grade ${grade}`,
    description,
    tag: grade === lastMmrc ? 'Last time' : undefined,
  }));
  return (
    <Field label={label} hint={MMRC_WORDING.credit} error={error}>
      <RadioList<number> label={label} options={options} value={mmrc} onChange={setMmrc} />
    </Field>
  );
}

export function ConditionalFields({ mmrcError }: { mmrcError?: string }): ReactNode {
  const visibleFields = useDraftSelector(draft => getVisibleFields(draft.symptom, draft.organIds));
  return (
    <>
      {visibleFields.mmrc && <MmrcField error={mmrcError} />}
      {visibleFields.coughCharacter && (
        <OptionalChoiceField name="coughCharacter" label="Cough character">
          {control => <RadioList {...control} options={createDescribedOptions(COUGH_CHARACTERS)} />}
        </OptionalChoiceField>
      )}
      {visibleFields.lesionType && (
        <OptionalChoiceField name="lesionType" label="Lesion type">
          {control => <RadioList {...control} options={createDescribedOptions(LESION_TYPES)} />}
        </OptionalChoiceField>
      )}
    </>
  );
}
