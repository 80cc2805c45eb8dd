import { type ReactNode, useState } from 'react';

import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useGetDoseContextQuery, useGetDoseFormValuesQuery } from '../../../redux/treatment/doseEndpoints';
import { addDays } from '../../../utils/date/localDate';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { type DoseFormValues, validateDoseForm } from '../../../utils/treatment/dose/doseForm';
import { getChosenDrug } from '../../../utils/treatment/dose/regimenForm';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { LaterDoseNotice } from './LaterDoseNotice';
import { AlternateDayFields, AmountField, DrugFields } from './RegimenFields';
import { useDoseSaving } from './useDoseSaving';

interface DoseFormProps {
  title: string;
  initialValues: DoseFormValues;
  isStored: boolean;
  isDateUnknown?: boolean;
}

function DoseForm({ title, initialValues, isStored, isDateUnknown }: DoseFormProps): ReactNode {
  const { clock } = usePlatform();
  const { formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  const getDeletion = useRecordDeletion();
  const form = useRecordForm({
    getInitialValues: () => initialValues,
    validateValues: values => validateDoseForm(values, clock.getNow()),
    saveRecord: useDoseSaving(),
    successMessage: 'Dose saved',
  });
  const { values, errors, updateValues } = form;
  const { currentData: context } = useGetDoseContextQuery({ ...values.time, excludedId: values.id });
  const fieldProps = { values, errors, onChange: updateValues };
  const timeField = (
    <RecordTimeField
      label={isDateUnknown ? 'When did it change?' : undefined}
      value={values.time}
      error={errors.time}
      onChange={time => updateValues({ time })}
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
          values.isAlternating
            ? `For ${formatWeekdayDate(values.time.localDate, today)}.`
            : 'Enter 0 if you have stopped.'
        }
        drug={getChosenDrug(values)}
        value={values.dose}
        error={errors.dose}
        onChange={dose => updateValues({ dose })}
      />
      <AlternateDayFields
        {...fieldProps}
        hint={`For ${formatWeekdayDate(addDays(values.time.localDate, 1), today)}, then every second day.`}
      />
      {!isDateUnknown && timeField}
      {context?.laterDose && <LaterDoseNotice laterDose={context.laterDose} />}
    </RecordFormScreen>
  );
}

export function DoseEditorScreen({ route: { params } }: RootScreenProps<'DoseEditor'>): ReactNode {
  const { clock } = usePlatform();
  const [request] = useState(() => ({ ...params, time: params?.time ?? getCurrentRecordTime(clock) }));
  const query = useGetDoseFormValuesQuery(request);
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
            isDateUnknown={request.isDateUnknown}
          />
        )
      }
    </FormLoader>
  );
}
