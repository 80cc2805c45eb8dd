import type { ReactNode } from 'react';

import { RadioChips } from '../../../component/form/ChipGroup';
import { DateField, OptionalTimeField } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { TextField } from '../../../component/form/TextField';
import { useToday } from '../../../component/platform/PlatformProvider';
import { saveVisitMutation, useGetVisitQuery } from '../../../redux/care/visitEndpoints';
import { useMutation } from '../../../redux/hooks';
import { SPECIALTIES } from '../../../utils/care/visit/specialties';
import type { Specialty, Visit } from '../../../utils/care/visit/types';
import { validateVisit, type VisitDraft } from '../../../utils/care/visit/validateVisit';
import { skipToken } from '../../../utils/libraries/reduxToolkit';
import { createId } from '../../../utils/record/createId';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';

const DEFAULT_TIME = '09:00';

const SPECIALTY_OPTIONS = Object.entries(SPECIALTIES).map(([value, { label }]) => ({
  value: value as Specialty,
  label,
}));

function VisitForm({ title, visit }: { title: string; visit: Visit | null | undefined }): ReactNode {
  const today = useToday();
  const saveVisit = useMutation(saveVisitMutation);
  const getDeletion = useRecordDeletion();
  const form = useRecordForm({
    getInitialValues: (): VisitDraft =>
      visit ?? {
        id: createId(),
        localDate: today,
        localTime: null,
        specialty: null,
        clinician: '',
        questions: '',
        notes: '',
      },
    liveDateKey: visit ? undefined : 'localDate',
    validateValues: validateVisit,
    saveRecord: saveVisit,
    successMessage: 'Visit saved',
  });
  const { values, errors, updateValues } = form;
  return (
    <RecordFormScreen title={title} form={form} deletion={visit && getDeletion('visit', visit.id)}>
      <DateField label="Date" value={values.localDate} onChange={localDate => updateValues({ localDate })} />
      <OptionalTimeField
        label="Time"
        value={values.localTime}
        defaultValue={DEFAULT_TIME}
        onChange={localTime => updateValues({ localTime })}
      />
      <Field label="Specialty" error={errors.specialty}>
        <RadioChips
          label="Specialty"
          options={SPECIALTY_OPTIONS}
          value={values.specialty}
          onChange={specialty => updateValues({ specialty })}
        />
      </Field>
      <TextField
        label="Clinician"
        hint="Optional. The name of the doctor, nurse or clinic."
        autoCapitalize="words"
        value={values.clinician}
        error={errors.clinician}
        onChange={clinician => updateValues({ clinician })}
      />
      <TextField
        label="Questions"
        hint="One on each line. They go on page 1 of the report."
        placeholder="What do you want to ask?"
        multiline
        value={values.questions}
        onChange={questions => updateValues({ questions })}
      />
      <TextField
        label="Notes"
        hint="For afterwards. They are not in the PDF report."
        placeholder="What was said or decided?"
        multiline
        value={values.notes}
        onChange={notes => updateValues({ notes })}
      />
    </RecordFormScreen>
  );
}

export function VisitFormScreen({ route }: RootScreenProps<'VisitForm'>): ReactNode {
  const visitId = route.params?.visitId;
  const title = visitId ? 'Edit visit' : 'Add visit';
  return (
    <FormLoader title={title} query={useGetVisitQuery(visitId ?? skipToken)}>
      {visit => <VisitForm title={title} visit={visit} />}
    </FormLoader>
  );
}
