import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import { type ReactNode, useState } from 'react';

import type { ImportFile } from '../../api/import/readImportFile';
import { EmptyState } from '../../component/feedback/EmptyState';
import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Screen } from '../../component/layout/Screen';
import { useAppDispatch } from '../../redux/hooks';
import { openImportFile } from '../../redux/import/importTasks';
import { pickDocument } from '../../redux/pickDocument';
import { describeImportError } from '../../utils/import/importLimits';
import { describeRecordCounts } from '../../utils/import/summarizePlan';
import type { ImportPlan } from '../../utils/import/types';
import { formatCount } from '../../utils/text/format';
import { useTask } from '../hooks/useTask';
import type { RootScreenProps } from '../routes/routeParams';
import { ImportPreview } from './ImportPreview';
import { LatestImportSection } from './LatestImportSection';
import { SkippedRowsSection } from './SkippedRowsSection';

type ImportStep = { name: 'choose' } | { name: 'preview'; file: ImportFile } | { name: 'result'; plan: ImportPlan };

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const dispatch = useAppDispatch();
  const { progressDialog, failureMessage, runTask } = useTask(describeImportError);
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const resetStep = (): void => setStep({ name: 'choose' });

  function chooseFile(): Promise<unknown> {
    return runTask(async runWithProgress => {
      const pickedDocument = await dispatch(pickDocument());
      if (!pickedDocument) return;
      const file = await runWithProgress('Reading the file', task => dispatch(openImportFile(pickedDocument, task)));
      setStep({ name: 'preview', file });
    });
  }

  if (step.name === 'preview') {
    return (
      <ImportPreview file={step.file} onCancel={resetStep} onImported={plan => setStep({ name: 'result', plan })} />
    );
  }
  if (step.name === 'result') {
    const { entries, doses, existingRecordCount, skippedRows } = step.plan;
    return (
      <Screen title="Import" onBack={navigation.goBack} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon={CircleCheck}
          title={`Imported ${describeRecordCounts(entries.length, doses.length)}.`}
          message={
            existingRecordCount > 0
              ? `Already in your journal: ${formatCount(existingRecordCount, 'record')}.`
              : 'They are now in History, Insights and your reports.'
          }
        />
        <LatestImportSection onUndone={resetStep} />
        <SkippedRowsSection rows={skippedRows} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import"
      onBack={navigation.goBack}
      footer={<Button label="Choose a CSV file" onPress={chooseFile} />}
    >
      {failureMessage && <Notice isError message={failureMessage} />}
      <EmptyState
        icon={FileInput}
        title="Bring your diary along"
        message="Firn reads CSV exports from Bearable and Flaredown, and spreadsheets with a row for each entry or each day. You see a preview before anything is stored."
      />
      <LatestImportSection onUndone={resetStep} />
      {progressDialog}
    </Screen>
  );
}
