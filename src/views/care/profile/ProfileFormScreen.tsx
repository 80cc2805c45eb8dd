import type { ReactNode } from 'react';

import { CheckboxChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { TextField } from '../../../component/form/TextField';
import { useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { saveProfileMutation, useGetProfileQuery } from '../../../redux/care/profileEndpoints';
import { useMutation } from '../../../redux/hooks';
import { toProfileDraft, validateProfile } from '../../../utils/care/profile/profileForm';
import type { Profile, ProfileField } from '../../../utils/care/profile/types';
import { ORGAN_NAMES } from '../../../utils/logging/entry/organs';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { BirthDateField } from './BirthDateField';

const TITLE = 'Edit profile';
const ORGAN_OPTIONS = createOptions(ORGAN_NAMES).filter(option => option.value !== 'whole-body');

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

  function bindField(field: Exclude<ProfileField, 'birthDate' | 'organIds'>): {
    value: string;
    error?: string;
    onChange(text: string): void;
  } {
    return { value: values[field], error: errors[field], onChange: text => updateValues({ [field]: text }) };
  }

  return (
    <RecordFormScreen title={TITLE} form={form}>
      <Text variant="secondary">Every field is optional. An empty one reads “Not entered” in your summary.</Text>
      <TextField label="Name" autoCapitalize="words" {...bindField('name')} />
      <BirthDateField
        value={values.birthDate}
        error={errors.birthDate}
        onChange={birthDate => updateValues({ birthDate })}
      />
      <TextField label="Diagnosis" hint="As your doctor names it, such as “Sarcoidosis”." {...bindField('diagnosis')} />
      <TextField label="Year diagnosed" inputMode="numeric" {...bindField('diagnosisYear')} />
      <TextField label="How it was found" hint="Such as “Lymph node biopsy”." {...bindField('diagnosisBasis')} />
      <Field label="Organs" hint="Those that a doctor has told you are affected.">
        <CheckboxChips
          label="Organs"
          options={ORGAN_OPTIONS}
          values={values.organIds}
          onChange={organIds => updateValues({ organIds })}
        />
      </Field>
      <TextField label="Other conditions" hint="One on each line." multiline {...bindField('otherConditions')} />
      <TextField
        label="Devices"
        hint="One on each line, such as a pacemaker, an ICD or home oxygen."
        multiline
        {...bindField('devices')}
      />
      <TextField
        label="Allergies"
        hint="One on each line. If you have none that you know of, write that."
        multiline
        autoCorrect={false}
        {...bindField('allergies')}
      />
      <TextField
        label="Care team"
        hint="One doctor or clinic on each line, with a phone number."
        multiline
        {...bindField('careTeam')}
      />
      <TextField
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
