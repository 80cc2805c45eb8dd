import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { TextField } from '../../../component/form/TextField';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useMutation } from '../../../redux/hooks';
import { deletePeriodMutation, saveMedicationMutation } from '../../../redux/treatment/medicationEndpoints';
import { getEarlierDate } from '../../../utils/date/localDate';
import { getDefaultDoseTime } from '../../../utils/treatment/dose/createDose';
import { getPeriodDeletionText } from '../../../utils/treatment/medication/deletionTexts';
import type { MedicationEdit } from '../../../utils/treatment/medication/medicationEdit';
import {
  findNewSteroidDrug,
  MAX_MEDICATION_TEXT_LENGTH,
  toMedicationValues,
  validateMedication,
} from '../../../utils/treatment/medication/medicationForm';
import { findChangedPeriod } from '../../../utils/treatment/medication/periods';
import type { Medication, MedicationLog } from '../../../utils/treatment/medication/types';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { MedicationNameField } from './MedicationNameField';
import { NextDueField } from './NextDueField';
import { ScheduleFields } from './ScheduleFields';
import { StopFields } from './StopFields';
import { STEROID_ACTION_LABEL, STEROID_MESSAGE, useMedicationQuestions } from './useMedicationQuestions';

const TITLES_BY_KIND: Record<MedicationEdit['kind'], string> = {
  add: 'Add medication',
  edit: 'Edit medication',
  change: 'Change dose',
  restart: 'Start again',
};

export function MedicationForm({ edit, otherLogs }: { edit: MedicationEdit; otherLogs: MedicationLog[] }): ReactNode {
  const { kind, period } = edit;
  const storedMedication = edit.log.medication;
  const navigation = useNavigation();
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  const { clock } = usePlatform();
  const saveMedication = useMutation(saveMedicationMutation);
  const deletePeriod = useMutation(deletePeriodMutation);
  const confirmMedication = useMedicationQuestions({ edit, otherLogs, openDoseEditor, openMedication });

  const form = useRecordForm({
    getInitialValues: () => toMedicationValues(edit),
    liveDateKey: kind === 'add' ? 'startDate' : undefined,
    validateValues: values => validateMedication(values, edit, today, formatFullDate),
    saveRecord: async (medication: Medication) => (await confirmMedication(medication)) && saveMedication(medication),
    successMessage: 'Medication saved',
  });
  const { values, errors, updateValues } = form;
  const steroidDrug = findNewSteroidDrug(values, storedMedication.name);
  const isNextPeriod = kind === 'change' || kind === 'restart';
  const previousDose = `${storedMedication.name} ${period.dose}`.trim();

  function openDoseEditor(drug: string): void {
    const time = getDefaultDoseTime(getEarlierDate(values.startDate, today), clock);
    const params = { drug, time, dose: values.dose.replace(/\s*mg\s*$/i, '') };
    form.closeForm(() => navigation.dispatch(StackActions.replace('DoseEditor', params)));
  }

  function openMedication(medicationId: string): void {
    form.closeForm(() => navigation.dispatch(StackActions.replace('Medication', { medicationId })));
  }

  const startDateField = (
    <DateField
      label="Start date"
      hint={kind === 'add' ? 'When you first took it, even if that was years ago. Reports show this date.' : undefined}
      error={errors.startDate}
      value={values.startDate}
      onChange={startDate => updateValues({ startDate })}
    />
  );
  const deletion = {
    ...getPeriodDeletionText(storedMedication, period.id),
    deleteRecord: () => deletePeriod({ medication: storedMedication, period }),
  };

  return (
    <RecordFormScreen title={TITLES_BY_KIND[kind]} form={form} deletion={kind === 'edit' ? deletion : null}>
      {isNextPeriod ? (
        <>
          <Notice message={`${previousDose} stays in your history for the days before this one starts.`} />
          {startDateField}
        </>
      ) : (
        <MedicationNameField
          value={values.name}
          error={errors.name}
          maxLength={MAX_MEDICATION_TEXT_LENGTH}
          onChange={name => updateValues({ name })}
        />
      )}
      {steroidDrug && (
        <Notice message={STEROID_MESSAGE}>
          <Button variant="text" label={STEROID_ACTION_LABEL} onPress={() => openDoseEditor(steroidDrug)} />
        </Notice>
      )}
      <TextField
        label="Dose"
        placeholder="Amount and unit"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_MEDICATION_TEXT_LENGTH}
        value={values.dose}
        onChange={dose => updateValues({ dose })}
      />
      <ScheduleFields values={values} errors={errors} onChange={updateValues} />
      {values.scheduleKind === 'none' && (
        <TextField
          label="Frequency"
          placeholder="As your prescription says it"
          maxLength={MAX_MEDICATION_TEXT_LENGTH}
          value={values.frequency}
          onChange={frequency => updateValues({ frequency })}
        />
      )}
      {!isNextPeriod && startDateField}
      <NextDueField
        edit={edit}
        values={values}
        error={errors.nextDueDate}
        onChange={nextDueDate => updateValues({ nextDueDate })}
      />
      {(kind === 'change' || findChangedPeriod(storedMedication, period.id)) && (
        <TextField
          label="Reason for the change"
          placeholder="Optional"
          maxLength={MAX_MEDICATION_TEXT_LENGTH}
          value={values.changeReason}
          onChange={changeReason => updateValues({ changeReason })}
        />
      )}
      <StopFields edit={edit} values={values} error={errors.stopDate} onChange={updateValues} />
    </RecordFormScreen>
  );
}
