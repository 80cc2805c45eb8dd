import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { DateField, OptionalDateField } from '../../../component/form/DateTimeFields';
import { TextField } from '../../../component/form/TextField';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import {
  useDeleteMedicationRowMutation,
  useSaveMedicationMutation,
} from '../../../redux/treatment/medicationEndpoints';
import { createId } from '../../../utils/record/createId';
import { getDefaultDoseTime } from '../../../utils/treatment/dose/createDose';
import { getRowDeletionText } from '../../../utils/treatment/medication/deletionTexts';
import {
  createFirstRow,
  createNextRow,
  findNewSteroidDrug,
  toMedicationValues,
  validateMedication,
} from '../../../utils/treatment/medication/medicationForm';
import { getLastRow } from '../../../utils/treatment/medication/seriesRows';
import { isSeriesStopped } from '../../../utils/treatment/medication/seriesStatus';
import type { Medication, MedicationSeries } from '../../../utils/treatment/medication/types';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import { MedicationNameField } from './MedicationNameField';
import { ScheduleFields } from './ScheduleFields';

const MAX_TEXT_LENGTH = 100;
const STEROID_ACTION_LABEL = 'Record as steroid dose';
const STEROID_MESSAGE =
  'Steroid tablets have their own dose history, which your charts and reports use. ' +
  'Inhalers, creams, drops and infusions belong here.';

interface MedicationFormProps {
  /** Undefined for a new medication. */
  series: MedicationSeries | undefined;
  /** The row to edit. Without one, the form appends a row to `series`. */
  storedRow: Medication | undefined;
}

function useFormTitle({ series, storedRow }: MedicationFormProps): string {
  const today = useToday();
  if (!series) return 'Add medication';
  if (storedRow) return 'Edit medication';
  return isSeriesStopped(series, today) ? 'Start again' : 'Change dose';
}

export function MedicationForm({ series, storedRow }: MedicationFormProps): ReactNode {
  const navigation = useNavigation();
  const { requestChoice } = useFeedback();
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  const { clock } = usePlatform();
  const [saveMedication] = useSaveMedicationMutation();
  const [deleteRow] = useDeleteMedicationRowMutation();
  const title = useFormTitle({ series, storedRow });
  const previousRow = series && !storedRow ? getLastRow(series) : undefined;
  const storedRows = series?.rows ?? [];

  const form = useRecordForm({
    getInitialValues: () =>
      toMedicationValues(
        storedRow ?? (series ? createNextRow(series, createId(), today) : createFirstRow(createId(), today)),
      ),
    validateValues: values => validateMedication(values, storedRows, formatFullDate),
    saveRecord: async (medication: Medication) =>
      (await confirmMedication(medication)) && saveMedication(medication).unwrap(),
    successMessage: 'Medication saved',
  });
  const { values, errors, updateValues } = form;
  const steroidDrug = findNewSteroidDrug(values, series);

  function openDoseEditor(drug: string): void {
    const time = getDefaultDoseTime(values.startDate < today ? values.startDate : today, clock);
    const params = { drug, time, dose: values.dose.replace(/\s*mg\s*$/i, '') };
    form.closeForm(() => navigation.dispatch(StackActions.replace('DoseEditor', params)));
  }

  /** Offers the dose editor for steroid tablets. Resolves to whether `medication` should be stored. */
  async function confirmMedication(medication: Medication): Promise<boolean> {
    const drug = findNewSteroidDrug(medication, series);
    if (!drug) return true;
    const choice = await requestChoice({
      title: 'Are these steroid tablets?',
      message: STEROID_MESSAGE,
      choices: [
        { value: 'dose', label: STEROID_ACTION_LABEL },
        { value: 'medication', label: 'Not tablets, save here' },
      ],
    });
    if (choice === 'dose') openDoseEditor(drug);
    return choice === 'medication';
  }

  const startDateField = (
    <DateField
      label="Start date"
      error={errors.startDate}
      value={values.startDate}
      onChange={startDate => updateValues({ startDate })}
    />
  );

  return (
    <RecordFormScreen
      title={title}
      form={form}
      deletion={
        storedRow && {
          ...getRowDeletionText(storedRows, storedRow.id),
          deleteRecord: () => deleteRow(storedRow).unwrap(),
        }
      }
    >
      {previousRow ? (
        <>
          <Notice
            message={`${previousRow.name} ${previousRow.dose} stays in your history for the days before this one starts.`}
          />
          {startDateField}
        </>
      ) : (
        <MedicationNameField
          value={values.name}
          error={errors.name}
          maxLength={MAX_TEXT_LENGTH}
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
        maxLength={MAX_TEXT_LENGTH}
        value={values.dose}
        onChange={dose => updateValues({ dose })}
      />
      <TextField
        label="Frequency"
        placeholder="As your prescription says it"
        maxLength={MAX_TEXT_LENGTH}
        value={values.frequency}
        onChange={frequency => updateValues({ frequency })}
      />
      <ScheduleFields values={values} errors={errors} onChange={updateValues} />
      {!previousRow && startDateField}
      <OptionalDateField
        label="Stop date"
        error={errors.stopDate}
        value={values.stopDate}
        defaultDate={values.startDate > today ? values.startDate : today}
        onChange={stopDate => updateValues({ stopDate })}
      />
    </RecordFormScreen>
  );
}
