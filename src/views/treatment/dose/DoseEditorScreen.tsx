import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { OptionalDateField, RecordTimeField } from '../../../component/form/DateTimeFields';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { loadDoseFormData, saveDoseChangesMutation } from '../../../redux/treatment/doseEndpoints';
import { useFormData } from '../../../redux/useFormData';
import { addDays } from '../../../utils/date/localDate';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import type { LocalTime } from '../../../utils/date/types';
import {
  type DoseEdit,
  type DoseFormValues,
  moveKeepingParity,
  validateDoseForm,
} from '../../../utils/treatment/dose/doseForm';
import { editDose } from '../../../utils/treatment/dose/editDose';
import { getChosenDrug } from '../../../utils/treatment/dose/regimenForm';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { LaterDoseNotice } from './LaterDoseNotice';
import { AlternateDayFields, AmountField, DrugFields } from './RegimenFields';
import { type PreparedDoseCommand, useDoseCommands } from './useDoseCommands';
import { useDoseEditQuestions } from './useDoseEditQuestions';

interface DoseFormProps {
  title: string;
  initialValues: DoseFormValues;
  isStored: boolean;
  isTimePreset: boolean;
  isDateUnknown?: boolean;
  /** The slot, on the date of `initialValues`, that the new record ticks. */
  slotTime?: LocalTime;
}

function DoseForm({ title, initialValues, isStored, isTimePreset, isDateUnknown, slotTime }: DoseFormProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = usePlatform();
  const { formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  const getDeletion = useRecordDeletion();
  const { prepareCommand } = useDoseCommands();
  const editQuestions = useDoseEditQuestions();
  const preparedRef = useRef<PreparedDoseCommand>(null);

  async function saveEdit(edit: DoseEdit): Promise<unknown> {
    const isSlotDate = edit.time.localDate === initialValues.time.localDate;
    const request = { edit, editQuestions, slotTime: isSlotDate ? slotTime : undefined };
    preparedRef.current = await prepareCommand(edit, (records, context) => editDose(records, request, context));
    return preparedRef.current !== null && dispatch(saveDoseChangesMutation(preparedRef.current.changes));
  }

  const form = useRecordForm({
    getInitialValues: () => initialValues,
    validateValues: values => validateDoseForm(values, clock),
    saveRecord: saveEdit,
    successMessage: 'Dose saved',
    // Alternating amounts belong to one date, which must not move at midnight.
    isTimeLive: !isStored && !isTimePreset && !initialValues.isAlternating,
    navigateAfterSave: () => {
      navigation.goBack();
      preparedRef.current?.openFollowUp();
    },
  });
  const { values, errors, updateValues } = form;
  const { isSingleDay, time } = values;
  const fieldProps = { values, errors, onChange: updateValues };
  const timeField = (
    <RecordTimeField
      label={isDateUnknown ? 'When did it change?' : undefined}
      value={time}
      error={errors.time}
      onChange={newTime =>
        updateValues(initialValues.isAlternating ? moveKeepingParity(values, newTime) : { time: newTime })
      }
    />
  );

  return (
    <RecordFormScreen
      title={title}
      form={form}
      saveLabel="Save dose"
      deletion={isStored ? getDeletion('dose', values.id) : null}
    >
      {isDateUnknown && timeField}
      <DrugFields {...fieldProps} />
      <AmountField
        label="Dose, total for the day"
        hint={
          values.isAlternating || isSingleDay
            ? `For ${formatWeekdayDate(time.localDate, today)}.`
            : 'Enter 0 if you have stopped.'
        }
        drug={getChosenDrug(values)}
        value={values.dose}
        error={errors.dose}
        onChange={dose => updateValues({ dose })}
      />
      <ListCard>
        <SwitchRow
          label={time.localDate === today ? 'Only today' : 'Only that day'}
          description="Later days keep your usual dose"
          isOn={isSingleDay}
          onChange={isOn => updateValues({ isSingleDay: isOn })}
        />
      </ListCard>
      {!isSingleDay && (
        <AlternateDayFields
          {...fieldProps}
          hint={`For ${formatWeekdayDate(addDays(time.localDate, 1), today)}, then every second day.`}
        />
      )}
      {!isDateUnknown && timeField}
      {initialValues.confirmedUntilDate !== null && !isSingleDay && (
        <OptionalDateField
          label="Last confirmed day"
          hint="You said that you took this dose on every day until then."
          value={values.confirmedUntilDate}
          defaultDate={initialValues.confirmedUntilDate}
          error={errors.confirmedUntilDate}
          onChange={confirmedUntilDate => updateValues({ confirmedUntilDate })}
        />
      )}
      <LaterDoseNotice id={values.id} time={time} />
    </RecordFormScreen>
  );
}

export function DoseEditorScreen({ route: { params } }: RootScreenProps<'DoseEditor'>): ReactNode {
  const { clock } = usePlatform();
  const [request] = useState(() => ({ ...params, time: params?.time ?? getCurrentRecordTime(clock) }));
  const query = useFormData(loadDoseFormData, request);
  const isStored = request.doseId !== undefined;
  const title = isStored ? 'Edit dose' : 'Steroid dose';
  return (
    <FormLoader title={title} query={query}>
      {values =>
        values && (
          <DoseForm
            title={title}
            initialValues={{ ...values, dose: request.dose ?? values.dose }}
            isStored={isStored}
            isTimePreset={params?.time !== undefined}
            isDateUnknown={request.isDateUnknown}
            slotTime={request.slotTime}
          />
        )
      }
    </FormLoader>
  );
}
