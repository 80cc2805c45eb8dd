import { type ReactNode, useState } from 'react';

import type { ImportFile, ImportSheet } from '../../api/import/readImportFile';
import { EmptyState } from '../../component/feedback/EmptyState';
import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Screen } from '../../component/layout/Screen';
import { useAppDispatch } from '../../redux/hooks';
import { loadInitialMapping, openImportFile } from '../../redux/import/importTasks';
import { pickDocument } from '../../redux/pickDocument';
import { describeImportError } from '../../utils/import/importLimits';
import type { ImportMapping } from '../../utils/import/mapping/types';
import { describeUndoResult } from '../../utils/import/plan/describeImport';
import type { ImportSummary, UndoResult } from '../../utils/import/plan/types';
import { joinDetails } from '../../utils/text/format';
import { useTask } from '../hooks/useTask';
import type { RootScreenProps } from '../routes/routeParams';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { LatestImportSection } from './LatestImportSection';
import { SheetList } from './SheetList';

type ImportStep =
  | { name: 'choose-file'; undoResult?: UndoResult }
  | { name: 'choose-sheet'; file: ImportFile }
  | { name: 'preview'; file: ImportFile; sheet: ImportSheet; initialMapping: ImportMapping }
  | { name: 'result'; file: ImportFile; summary: ImportSummary };

function hasSeveralSheets({ sheets, refusedSheets }: ImportFile): boolean {
  return sheets.length + refusedSheets.length > 1;
}

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const dispatch = useAppDispatch();
  const { progressDialog, failureMessage, runTask } = useTask(describeImportError);
  const [step, setStep] = useState<ImportStep>({ name: 'choose-file' });
  const [importedSheetNames, setImportedSheetNames] = useState<string[]>([]);
  const resetStep = (undoResult?: UndoResult): void => setStep({ name: 'choose-file', undoResult });

  async function openPreview(file: ImportFile, sheet: ImportSheet): Promise<void> {
    setStep({ name: 'preview', file, sheet, initialMapping: await dispatch(loadInitialMapping(sheet)) });
  }

  function chooseFile(): Promise<unknown> {
    return runTask(async runWithProgress => {
      const pickedDocument = await dispatch(pickDocument());
      if (!pickedDocument) return;
      // The dialog closes in the render that shows the next step.
      await runWithProgress('Reading the file', async task => {
        const file = await dispatch(openImportFile(pickedDocument, task));
        if (hasSeveralSheets(file)) setStep({ name: 'choose-sheet', file });
        else await openPreview(file, file.sheets[0]);
        setImportedSheetNames([]);
      });
    });
  }

  async function chooseSheet(file: ImportFile, sheet: ImportSheet): Promise<void> {
    if (await runTask(() => openPreview(file, sheet))) resetStep();
  }

  switch (step.name) {
    case 'choose-file':
      return (
        <Screen
          title="Import"
          onBack={navigation.goBack}
          footer={<Button label="Choose a file" onPress={chooseFile} />}
        >
          {failureMessage && <Notice isError message={failureMessage} />}
          {step.undoResult && <Notice isAnnounced message={describeUndoResult(step.undoResult)} />}
          <EmptyState
            icon="file-input"
            title="Bring your diary along"
            message="Firn reads exports from Bearable, Flaredown and Visible, and your own spreadsheet as an Excel workbook (.xlsx) or a CSV file. You see a preview before anything is stored."
          />
          <LatestImportSection onUndone={resetStep} />
          {progressDialog}
        </Screen>
      );
    case 'choose-sheet':
      return (
        <SheetList
          file={step.file}
          importedSheetNames={importedSheetNames}
          onSelect={sheet => chooseSheet(step.file, sheet)}
          onCancel={() => resetStep()}
        />
      );
    case 'preview': {
      const { file, sheet, initialMapping } = step;
      return (
        <ImportPreview
          fileName={joinDetails([file.name, hasSeveralSheets(file) && sheet.name])}
          sheet={sheet}
          initialMapping={initialMapping}
          onCancel={() => (hasSeveralSheets(file) ? setStep({ name: 'choose-sheet', file }) : resetStep())}
          onImported={summary => {
            setImportedSheetNames([...importedSheetNames, sheet.name]);
            setStep({ name: 'result', file, summary });
          }}
        />
      );
    }
    case 'result':
      return (
        <ImportResult
          summary={step.summary}
          onChooseSheet={
            step.file.sheets.length > 1 ? () => setStep({ name: 'choose-sheet', file: step.file }) : undefined
          }
          onUndone={resetStep}
          onClose={navigation.goBack}
        />
      );
  }
}
