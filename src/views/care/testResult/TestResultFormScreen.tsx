import type { ReactNode } from 'react';

import { DateField } from '../../../component/form/DateTimeFields';
import { TextField } from '../../../component/form/TextField';
import { useToday } from '../../../component/platform/PlatformProvider';
import {
  type TestResultFormData,
  useGetTestResultFormDataQuery,
  useSaveTestResultMutation,
} from '../../../redux/care/testResultEndpoints';
import { getDefaultUnit, listKnownUnits } from '../../../utils/care/testResult/measureUnits';
import {
  formatValueInput,
  type TestResultValues,
  validateTestResult,
} from '../../../utils/care/testResult/validateTestResult';
import { createId } from '../../../utils/record/createId';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { MeasureField } from './MeasureField';
import { UnitField } from './UnitField';

interface TestResultFormProps extends TestResultFormData {
  title: string;
  presetMeasureId?: string;
}

function TestResultForm({ title, measures, storedResult, presetMeasureId }: TestResultFormProps): ReactNode {
  const today = useToday();
  const [saveTestResult] = useSaveTestResultMutation();
  const describeDeletion = useRecordDeletion();
  // After westward travel a stored date can be later than today.
  const maxDate = storedResult && storedResult.localDate > today ? storedResult.localDate : today;
  const form = useRecordForm({
    getInitialValues: (): TestResultValues => {
      const measure = measures.find(({ id }) => id === (storedResult?.measureId ?? presetMeasureId)) ?? null;
      return {
        id: storedResult?.id ?? createId(),
        measure,
        valueText: storedResult ? formatValueInput(storedResult.value) : '',
        unit: storedResult?.unit ?? (measure && getDefaultUnit(measure)),
        localDate: storedResult?.localDate ?? today,
      };
    },
    validateValues: values => validateTestResult(values, maxDate),
    saveRecord: record => saveTestResult(record).unwrap(),
    successMessage: 'Test result saved',
  });
  const { values, errors, updateValues } = form;

  return (
    <RecordFormScreen
      title={title}
      form={form}
      deletion={storedResult && describeDeletion('test-result', storedResult.id)}
    >
      <MeasureField
        measures={measures}
        value={values.measure}
        error={errors.measure}
        onChange={measure => updateValues({ measure, unit: getDefaultUnit(measure) })}
      />
      <TextField
        label="Value"
        inputMode="decimal"
        unit={values.unit ?? undefined}
        value={values.valueText}
        error={errors.value}
        onChange={valueText => updateValues({ valueText })}
      />
      {values.measure && (
        <UnitField
          key={values.measure.id}
          knownUnits={listKnownUnits(values.measure)}
          value={values.unit}
          error={errors.unit}
          onChange={unit => updateValues({ unit })}
        />
      )}
      <DateField
        label="Date"
        value={values.localDate}
        error={errors.date}
        onChange={localDate => updateValues({ localDate })}
      />
    </RecordFormScreen>
  );
}

export function TestResultFormScreen({ route }: RootScreenProps<'TestResultForm'>): ReactNode {
  const { resultId = null, measureId } = route.params ?? {};
  const title = resultId ? 'Edit test result' : 'Add test result';
  return (
    <FormLoader title={title} query={useGetTestResultFormDataQuery(resultId)}>
      {data => data && <TestResultForm {...data} title={title} presetMeasureId={measureId} />}
    </FormLoader>
  );
}
