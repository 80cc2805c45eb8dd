import { memo, type ReactNode, useMemo, useState } from 'react';

import type { ImportSheet } from '../../api/import/readImportFile';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Notice } from '../../component/feedback/Notice';
import { ProgressBar } from '../../component/feedback/ProgressDialog';
import { Button } from '../../component/form/Button';
import { RadioChips } from '../../component/form/ChipGroup';
import { Field } from '../../component/form/Field';
import { Screen } from '../../component/layout/Screen';
import { Text } from '../../component/theme/Text';
import { useAppDispatch } from '../../redux/hooks';
import { confirmImport } from '../../redux/import/importTasks';
import { trackEvent } from '../../redux/settings/analytics';
import { describeImportError } from '../../utils/import/importLimits';
import { describeScaleMapping, formatScale, RATING_SCALE_IDS } from '../../utils/import/mapping/ratingScales';
import type { ImportMapping } from '../../utils/import/mapping/types';
import { listQuestions } from '../../utils/import/plan/importQuestions';
import type { ImportAnalysis, ImportSummary, SymptomMatches } from '../../utils/import/plan/types';
import { formatCount } from '../../utils/text/format';
import { useCloseGuard } from '../hooks/useCloseGuard';
import { useTask } from '../hooks/useTask';
import { ColumnsSection } from './ColumnsSection';
import { PlanSummary } from './PlanSummary';
import { QuestionSection } from './QuestionSection';
import { SkippedRowsSection } from './SkippedRowsSection';
import { SymptomMatchesSection } from './SymptomMatchesSection';
import { useImportPreview } from './useImportPreview';

const SCALE_OPTIONS = RATING_SCALE_IDS.map(value => ({ value, label: formatScale(value) }));

const ScaleField = memo(function ScaleField({
  mapping,
  onChange,
}: {
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}): ReactNode {
  if (!mapping.columnRoles.some(role => role === 'rating' || role === 'severity')) return null;
  return (
    <Field label="Rating scale in the file" hint={describeScaleMapping(mapping.scale)}>
      <RadioChips
        label="Rating scale in the file"
        options={SCALE_OPTIONS}
        value={mapping.scale}
        onChange={scale => onChange({ ...mapping, scale })}
      />
    </Field>
  );
});

interface ImportPreviewProps {
  /** With the sheet's name, if the file has several. */
  fileName: string;
  sheet: ImportSheet;
  initialMapping: ImportMapping;
  onCancel(): void;
  onImported(summary: ImportSummary): void;
}

export function ImportPreview({
  fileName,
  sheet: { table, proposedMapping },
  initialMapping,
  onCancel,
  onImported,
}: ImportPreviewProps): ReactNode {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const { progressDialog, failureMessage, runTask } = useTask(
    () => 'Could not import. Nothing was added, so you can try again.',
  );
  const [mapping, setMapping] = useState(initialMapping);
  const [corrections, setCorrections] = useState<SymptomMatches>(new Map());
  const { result, error, progress } = useImportPreview(table, mapping, corrections);
  const questions = useMemo(
    () => (result ? listQuestions(result.analysis, mapping, corrections) : []),
    [result, mapping, corrections],
  );
  const openQuestionCount = questions.filter(question => question.isOpen).length;
  const answeredResult = openQuestionCount === 0 ? result : undefined;
  const isReady = progress === null && Boolean(answeredResult?.summary.range);
  const hasChanges = mapping !== initialMapping || corrections.size > 0;
  useCloseGuard(hasChanges);

  async function confirmCancel(): Promise<void> {
    const shouldDiscard =
      !hasChanges ||
      (await requestConfirmation({
        title: 'Discard your choices?',
        message: 'Nothing has been imported, and your matches and answers for this file will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldDiscard) onCancel();
  }

  function importRecords(analysis: ImportAnalysis): Promise<unknown> {
    return runTask(async runWithProgress => {
      const request = { fileName, proposedMapping, analysis, corrections };
      onImported(await runWithProgress('Importing', task => dispatch(confirmImport(request, task))));
      dispatch(trackEvent('import', 'saved'));
    });
  }

  return (
    <Screen
      title="Import preview"
      onCancel={confirmCancel}
      footer={
        <>
          {progress && <ProgressBar label="Checking the rows" progress={progress} />}
          {failureMessage && <Notice isError message={failureMessage} />}
          {openQuestionCount > 0 && (
            <Text
              variant="secondary"
              aria-live="polite"
            >{`Answer ${formatCount(openQuestionCount, 'question')} first.`}</Text>
          )}
          <Button label="Import" isDisabled={!isReady} onPress={() => result && importRecords(result.analysis)} />
        </>
      }
    >
      <PlanSummary
        fileName={fileName}
        table={table}
        mapping={mapping}
        summary={answeredResult?.summary}
        hasStoredChoices={initialMapping !== proposedMapping}
      />
      {error ? <Notice isError message={describeImportError(error)} /> : null}
      {questions.map(question => (
        <QuestionSection
          key={question.title}
          question={question}
          mapping={mapping}
          corrections={corrections}
          onMappingChange={setMapping}
          onCorrectionsChange={setCorrections}
        />
      ))}
      <ScaleField mapping={mapping} onChange={setMapping} />
      {answeredResult && (
        <SymptomMatchesSection {...answeredResult} corrections={corrections} onChange={setCorrections} />
      )}
      <ColumnsSection table={table} mapping={mapping} onChange={setMapping} />
      {answeredResult && <SkippedRowsSection groups={answeredResult.summary.skippedGroups} />}
      {progressDialog}
    </Screen>
  );
}
