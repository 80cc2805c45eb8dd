import type { ReactNode } from 'react';

import { RadioList } from '../../../component/form/RadioList';
import { useAppSelector } from '../../../redux/hooks';
import { selectOpenForm } from '../../../redux/logging/entryDraftSlice';
import { COUGH_CHARACTERS, LESION_TYPES } from '../../../utils/logging/entry/characteristics';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { getVisibleFields } from '../../../utils/logging/entry/visibleFields';
import { MmrcField } from '../fields/MmrcField';
import { OptionalChoiceField } from '../fields/OptionalChoiceField';
import { useDraftField, useDraftSelector, useEntryForm } from './EntryFormProvider';

type CharacteristicName = 'coughCharacter' | 'lesionType';

interface CharacteristicFieldProps {
  name: CharacteristicName;
  label: string;
  wording: Record<string, { label: string; description: string }>;
}

function CharacteristicField({ name, label, wording }: CharacteristicFieldProps): ReactNode {
  const [value, setValue] = useDraftField(name);
  const options = Object.entries(wording).map(([key, texts]) => ({
    value: key as NonNullable<EntryDraft[CharacteristicName]>,
    ...texts,
  }));
  return (
    <OptionalChoiceField label={label} value={value} onChange={setValue}>
      {control => <RadioList {...control} options={options} />}
    </OptionalChoiceField>
  );
}

function DraftMmrcField({ error }: { error?: string }): ReactNode {
  const form = useEntryForm();
  const lastGrade = useAppSelector(state => (selectOpenForm(state, form.formId) ?? form).lastMmrc);
  const [mmrc, setMmrc] = useDraftField('mmrc');
  return <MmrcField value={mmrc} lastGrade={lastGrade} error={error} onChange={setMmrc} />;
}

export function ConditionalFields({ mmrcError }: { mmrcError?: string }): ReactNode {
  const { storedValues } = useEntryForm();
  const visibleFields = useDraftSelector(draft => getVisibleFields(draft, storedValues));
  return (
    <>
      {visibleFields.mmrc && <DraftMmrcField error={mmrcError} />}
      {visibleFields.coughCharacter && (
        <CharacteristicField name="coughCharacter" label="Cough character" wording={COUGH_CHARACTERS} />
      )}
      {visibleFields.lesionType && <CharacteristicField name="lesionType" label="Lesion type" wording={LESION_TYPES} />}
    </>
  );
}
