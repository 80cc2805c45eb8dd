import { type ComponentProps, memo, type ReactNode } from 'react';

import { CheckboxChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { TextField } from '../../../component/form/TextField';
import { useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { saveProfileMutation, useGetProfileQuery } from '../../../redux/care/profileEndpoints';
import { useMutation } from '../../../redux/hooks';
import { type ProfileDraft, toProfileDraft, validateProfile } from '../../../utils/care/profile/profileForm';
import type { Profile, ProfileField } from '../../../utils/care/profile/types';
import { ORGAN_NAMES } from '../../../utils/logging/entry/organs';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { BirthDateField } from './BirthDateField';

const TITLE = 'Edit profile';
const ORGAN_OPTIONS = createOptions(ORGAN_NAMES).filter(option => option.value !== 'whole-body');

interface FieldBinding {
  field: Exclude<ProfileField, 'birthDate' | 'organIds'>;
  value: string;
  error?: string;
  onChange(changes: Partial<ProfileDraft>): void;
}

/** A keystroke re-renders none of the other text fields. */
const ProfileTextField = memo(function ProfileTextField({
  field,
  onChange,
  ...props
}: Omit<ComponentProps<typeof TextField>, 'onChange'> & FieldBinding): ReactNode {
  return <TextField {...props} onChange={text => onChange({ [field]: text })} />;
});

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const today = useToday();
  const saveProfile = useMutation(saveProfileMutation);
  const form = useRecordForm({
    getInitialValues: () => toProfileDraft(profile),
    validateValues: draft => validateProfile(draft, today),
    saveRecord: saveProfile,
    successMessage: 'Profile saved',
  });
  const { values, errors, updateValues } = form;

  function bindField(field: FieldBinding['field']): FieldBinding {
    return { field, value: values[field], error: errors[field], onChange: updateValues };
  }

  return (
    <RecordFormScreen title={TITLE} form={form}>
      <Text variant="secondary">Every field is optional. An empty one reads “Not entered” in your summary.</Text>
      <ProfileTextField label="Name" autoCapitalize="words" {...bindField('name')} />
      <BirthDateField
        value={values.birthDate}
        error={errors.birthDate}
        onChange={birthDate => updateValues({ birthDate })}
      />
      <ProfileTextField
        label="Diagnosis"
        hint="As your doctor names it, such as “Sarcoidosis”."
        {...bindField('diagnosis')}
      />
      <ProfileTextField label="Year diagnosed" inputMode="numeric" {...bindField('diagnosisYear')} />
      <ProfileTextField label="How it was found" hint="Such as “Lymph node biopsy”." {...bindField('diagnosisBasis')} />
      <Field label="Organs" hint="Those that a doctor has told you are affected.">
        <CheckboxChips
          label="Organs"
          options={ORGAN_OPTIONS}
          values={values.organIds}
          onChange={organIds => updateValues({ organIds })}
        />
      </Field>
      <ProfileTextField label="Other conditions" hint="One on each line." multiline {...bindField('otherConditions')} />
      <ProfileTextField
        label="Devices"
        hint="One on each line, such as a pacemaker, an ICD or home oxygen."
        multiline
        {...bindField('devices')}
      />
      <ProfileTextField
        label="Allergies"
        hint="One on each line. If you have none that you know of, write that."
        multiline
        autoCorrect={false}
        {...bindField('allergies')}
      />
      <ProfileTextField
        label="Care team"
        hint="One doctor or clinic on each line, with a phone number."
        multiline
        {...bindField('careTeam')}
      />
      <ProfileTextField
        label="Emergency contact"
        hint="A name and a phone number, on one line for each person."
        multiline
        {...bindField('emergencyContacts')}
      />
    </RecordFormScreen>
  );
}

export function ProfileFormScreen(): ReactNode {
  return (
    <FormLoader title={TITLE} query={useGetProfileQuery()}>
      {profile => profile && <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
