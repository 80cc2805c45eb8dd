import { type ReactNode, useState } from 'react';

import type { ImportFile } from '../../api/import/readImportFile';
import { Notice } from '../../component/feedback/Notice';
import { ProgressBar } from '../../component/feedback/ProgressDialog';
import { Button } from '../../component/form/Button';
import { RadioChips } from '../../component/form/ChipGroup';
import { Field } from '../../component/form/Field';
import { type DescribedOption, RadioList } from '../../component/form/RadioList';
import { Screen } from '../../component/layout/Screen';
import { useAppDispatch } from '../../redux/hooks';
import { confirmImport } from '../../redux/import/importTasks';
import { trackEvent } from '../../redux/settings/analytics';
import { AmbiguousDateOrderError, describeImportError } from '../../utils/import/importLimits';
import { describeScaleMapping, formatScale, RATING_SCALE_IDS } from '../../utils/import/ratingScales';
import type { DateOrder, ImportPlan, SymptomMatches } from '../../utils/import/types';
import { useCloseGuard } from '../hooks/useCloseGuard';
import { useTask } from '../hooks/useTask';
import { ColumnsSection } from './ColumnsSection';
import { PlanSummary } from './PlanSummary';
import { SkippedRowsSection } from './SkippedRowsSection';
import { SymptomMatchesSection } from './SymptomMatchesSection';
import { useImportPlan } from './useImportPlan';

const DATE_ORDER_OPTIONS: DescribedOption<DateOrder>[] = [
  { value: 'day-first', label: 'Day first', description: '01/03 is 1 March' },
  { value: 'month-first', label: 'Month first', description: '01/03 is January 3' },
  { value: 'year-first', label: 'Year first', description: '26/03/01 is 1 March 2026' },
];

const SCALE_OPTIONS = RATING_SCALE_IDS.map(value => ({ value, label: formatScale(value) }));

interface ImportPreviewProps {
  file: ImportFile;
  onCancel(): void;
  onImported(plan: ImportPlan): void;
}

export function ImportPreview({ file, onCancel, onImported }: ImportPreviewProps): ReactNode {
  const dispatch = useAppDispatch();
  const { progressDialog, failureMessage, runTask } = useTask(
    () => 'Could not import. Nothing was added, so you can try again.',
  );
  const [mapping, setMapping] = useState(file.proposedMapping);
  const [matches, setMatches] = useState<SymptomMatches>(new Map());
  const { plan, error, fraction } = useImportPlan(file.table, mapping);
  const isAskingDateOrder = error instanceof AmbiguousDateOrderError;
  const dateOrder = mapping.dateOrder ?? plan?.diary.dateOrder ?? null;
  const readyPlan = fraction === null && plan && plan.entries.length + plan.doses.length > 0 ? plan : null;
  useCloseGuard(mapping !== file.proposedMapping || matches.size > 0);

  function importPlan(confirmedPlan: ImportPlan): Promise<unknown> {
    return runTask(async runWithProgress => {
      const request = { fileName: file.name, plan: confirmedPlan, matches };
      onImported(await runWithProgress('Importing', task => dispatch(confirmImport(request, task))));
      dispatch(trackEvent('import', 'saved'));
    });
  }

  return (
    <Screen
      title="Import preview"
      onCancel={onCancel}
      footer={
        <>
          {fraction !== null && <ProgressBar label="Checking the rows" fraction={fraction} />}
          {failureMessage && <Notice isError message={failureMessage} />}
          <Button label="Import" isDisabled={!readyPlan} onPress={() => readyPlan && importPlan(readyPlan)} />
        </>
      }
    >
      <PlanSummary file={file} plan={plan} columnRoles={mapping.columnRoles} />
      {error ? <Notice isError={!isAskingDateOrder} message={describeImportError(error)} /> : null}
      {(isAskingDateOrder || dateOrder) && (
        <Field label="Date order">
          <RadioList
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={dateOrder => setMapping({ ...mapping, dateOrder })}
          />
        </Field>
      )}
      <Field label="Rating scale in the file" hint={describeScaleMapping(mapping.scale)}>
        <RadioChips
          label="Rating scale in the file"
          options={SCALE_OPTIONS}
          value={mapping.scale}
          onChange={scale => setMapping({ ...mapping, scale })}
        />
      </Field>
      {plan && <SymptomMatchesSection plan={plan} symptoms={file.symptoms} matches={matches} onChange={setMatches} />}
      <ColumnsSection
        headers={file.table.headers}
        columnRoles={mapping.columnRoles}
        onChange={columnRoles => setMapping({ ...mapping, columnRoles })}
      />
      {plan && <SkippedRowsSection rows={plan.skippedRows} />}
      {progressDialog}
    </Screen>
  );
}
