import type { PropsWithChildren, ReactNode } from 'react';

import type { IntakeFormData } from '../../../api/treatment/medication/loadIntakeForm';
import { Notice } from '../../../component/feedback/Notice';
import { RadioChips } from '../../../component/form/ChipGroup';
import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { loadIntakeFormData, useGetLogForDateQuery } from '../../../redux/treatment/medicationEndpoints';
import { useFormData } from '../../../redux/useFormData';
import { getCurrentRecordTime, validateRecordTime } from '../../../utils/date/recordTime';
import type { RecordTime } from '../../../utils/date/types';
import { toValidationResult } from '../../../utils/form/validation';
import { INTAKE_STATUS_LABELS } from '../../../utils/history/describeHistoryItem';
import {
  type IntakeValues,
  listSlotChoices,
  toIntake,
  toIntakeValues,
} from '../../../utils/treatment/medication/intakeForm';
import { findActivePeriod, getPeriodForDate } from '../../../utils/treatment/medication/periods';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { SlotField } from './SlotField';
import { useIntakeSaving } from './useIntakeSaving';

const TITLE = 'Medication record';
const STATUS_OPTIONS = createOptions(INTAKE_STATUS_LABELS);

interface SlotFieldsProps extends IntakeFormData {
  values: IntakeValues;
  onChange(changes: Partial<IntakeValues>): void;
}

/** Surrounds `children` with what depends on the day's slots, whose loading thus re-renders nothing else. */
function SlotFields({
  medication,
  storedIntake,
  values,
  onChange,
  children,
}: PropsWithChildren<SlotFieldsProps>): ReactNode {
  const { localDate } = values.time;
  const log = useGetLogForDateQuery({ medication, date: localDate, excludedIntakeId: storedIntake?.id }).currentData;
  const slot = log ? toIntake(values, log, storedIntake).slot : null;
  const date = slot?.date ?? localDate;
  return (
    <>
      <ListCard>
        <ListRow icon="tablets" title={medication.name} subtitle={getPeriodForDate(medication, date).dose} />
      </ListCard>
      {children}
      {log && (
        <SlotField
          slots={listSlotChoices(log, values.time, storedIntake)}
          value={slot}
          onChange={slotKey => onChange({ slotKey })}
        />
      )}
      {!findActivePeriod(medication, date) && (
        <Notice
          message={`This day is before ${medication.name} starts, or after it was stopped. You can still save the record.`}
        />
      )}
    </>
  );
}

function IntakeForm({ medication, storedIntake }: IntakeFormData): ReactNode {
  const { clock } = usePlatform();
  const saveIntake = useIntakeSaving();
  const getDeletion = useRecordDeletion();
  const form = useRecordForm({
    getInitialValues: (): IntakeValues =>
      storedIntake
        ? toIntakeValues(storedIntake)
        : { status: 'taken', time: getCurrentRecordTime(clock), slotKey: null },
    validateValues: input => toValidationResult({ time: validateRecordTime(input.time, clock.getNow()) }, () => input),
    saveRecord: (input: IntakeValues) => saveIntake(medication, input, storedIntake),
    isTimeLive: !storedIntake,
    successMessage: 'Medication record saved',
  });
  const { values, errors, updateValues } = form;
  const { localDate } = values.time;

  function changeTime(time: RecordTime): void {
    updateValues({ time, slotKey: time.localDate === localDate ? values.slotKey : null });
  }

  return (
    <RecordFormScreen title={TITLE} form={form} deletion={storedIntake && getDeletion('intake', storedIntake.id)}>
      <SlotFields medication={medication} storedIntake={storedIntake} values={values} onChange={updateValues}>
        <Field label="Status">
          <RadioChips
            label="Status"
            options={STATUS_OPTIONS}
            value={values.status}
            onChange={status => updateValues({ status })}
          />
        </Field>
        <RecordTimeField value={values.time} error={errors.time} onChange={changeTime} />
      </SlotFields>
    </RecordFormScreen>
  );
}

export function IntakeFormScreen({ route }: RootScreenProps<'IntakeForm'>): ReactNode {
  const query = useFormData(loadIntakeFormData, route.params);
  return (
    <FormLoader title={TITLE} query={query}>
      {data => data && <IntakeForm {...data} />}
    </FormLoader>
  );
}
