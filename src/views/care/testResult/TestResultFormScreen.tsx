import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { useToday } from '../../../component/platform/PlatformProvider';
import {
  loadTestResultFormData,
  saveTestResultsMutation,
  type TestResultFormData,
} from '../../../redux/care/testResultEndpoints';
import { useMutation } from '../../../redux/hooks';
import { useFormData } from '../../../redux/useFormData';
import {
  createResultDraft,
  isDraftBlank,
  type ResultDraft,
  toResultDraft,
} from '../../../utils/care/testResult/resultDraft';
import {
  type ResultFormValues,
  validateResultDraft,
  validateTestResults,
} from '../../../utils/care/testResult/validateTestResult';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { CompletedResults } from './CompletedResults';
import { ResultFields } from './ResultFields';

interface TestResultFormProps extends TestResultFormData {
  title: string;
  presetMeasureId?: string;
}

function TestResultForm({ title, measures, storedResult, presetMeasureId }: TestResultFormProps): ReactNode {
  const today = useToday();
  const saveTestResults = useMutation(saveTestResultsMutation);
  const getDeletion = useRecordDeletion();
  // `form.invalidSubmitCount` when the user last moved to another result, which shows no error before the next one.
  const [acknowledgedSubmitCount, setAcknowledgedSubmitCount] = useState<number | null>(null);
  // After westward travel a stored date can be later than today.
  const maxDate = storedResult && storedResult.localDate > today ? storedResult.localDate : today;
  const form = useRecordForm({
    getInitialValues: (): ResultFormValues => {
      const measure = measures.find(({ id }) => id === (storedResult?.measureId ?? presetMeasureId)) ?? null;
      return {
        localDate: storedResult?.localDate ?? today,
        completedDrafts: [],
        openDraft: storedResult ? toResultDraft(storedResult, measure) : createResultDraft(measure),
      };
    },
    liveDateKey: storedResult ? undefined : 'localDate',
    validateValues: values => validateTestResults(values, maxDate),
    saveRecord: saveTestResults,
    successMessage: acknowledgedSubmitCount === null ? 'Test result saved' : 'Test results saved',
  });
  const { values, errors, updateValues } = form;
  const { localDate, completedDrafts, openDraft } = values;
  const omitDraft = ({ id }: ResultDraft): ResultDraft[] => completedDrafts.filter(draft => draft.id !== id);

  function switchToDraft(nextDraft: ResultDraft): void {
    const isOpenDraftDropped = isDraftBlank(openDraft) && !isDraftBlank(nextDraft);
    // Submitting an invalid form only shows its errors.
    if (!isOpenDraftDropped && !validateResultDraft(openDraft, localDate).isValid) return void form.submitForm();
    setAcknowledgedSubmitCount(form.invalidSubmitCount);
    updateValues({
      completedDrafts: isOpenDraftDropped ? omitDraft(nextDraft) : [...omitDraft(nextDraft), openDraft],
      openDraft: nextDraft,
    });
  }

  return (
    <RecordFormScreen title={title} form={form} deletion={storedResult && getDeletion('test-result', storedResult.id)}>
      <DateField
        label="Date"
        value={localDate}
        error={errors.date}
        onChange={newDate => updateValues({ localDate: newDate })}
      />
      <ResultFields
        key={openDraft.id}
        measures={[...new Set([...measures, ...completedDrafts.flatMap(draft => draft.measure ?? [])])]}
        draft={openDraft}
        errors={form.invalidSubmitCount === acknowledgedSubmitCount ? {} : errors}
        onChange={draft => updateValues({ openDraft: draft })}
      />
      <CompletedResults
        values={values}
        onEdit={switchToDraft}
        onRemove={draft => updateValues({ completedDrafts: omitDraft(draft) })}
      />
      {!storedResult && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add another result"
          onPress={() => switchToDraft(createResultDraft())}
        />
      )}
    </RecordFormScreen>
  );
}

export function TestResultFormScreen({ route }: RootScreenProps<'TestResultForm'>): ReactNode {
  const { resultId = null, measureId } = route.params ?? {};
  const title = resultId ? 'Edit test result' : 'Add test result';
  return (
    <FormLoader title={title} query={useFormData(loadTestResultFormData, resultId)}>
      {data => data && <TestResultForm {...data} title={title} presetMeasureId={measureId} />}
    </FormLoader>
  );
}
