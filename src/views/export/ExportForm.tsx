import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import type { ExportFormData, ExportScope } from '../../api/export/loadExportForm';
import { Notice } from '../../component/feedback/Notice';
import { QueryResult, type QueryState } from '../../component/feedback/QueryResult';
import { createOptions } from '../../component/form/options';
import { SelectField } from '../../component/form/SelectField';
import { useStableCallback } from '../../component/form/useStableCallback';
import { Screen } from '../../component/layout/Screen';
import { useDevicePreferences, useToday } from '../../component/platform/PlatformProvider';
import { saveProfileMutation } from '../../redux/care/profileEndpoints';
import { runExport } from '../../redux/export/exportTasks';
import { useAppDispatch, useMutation } from '../../redux/hooks';
import { validateAppendixSizes } from '../../utils/export/appendixLimits';
import { getDefaultPaperSize } from '../../utils/export/paper';
import { type RangeSelection, resolveRangeSelection } from '../../utils/export/rangeSelection';
import { listDefaultSections } from '../../utils/export/sections';
import type { ReportOptions } from '../../utils/export/types';
import { normalizeName } from '../../utils/text/names';
import { useErrorReporter } from '../hooks/useErrorReporter';
import { useInvalidSubmit } from '../recordForm/useInvalidSubmit';
import { StaleDosePrompt } from '../treatment/dose/StaleDosePrompt';
import { DoseReviewCard } from '../treatment/doseReview/DoseReviewLink';
import { ExportEverythingSection } from './ExportEverythingSection';
import { PdfOptionFields, type PdfOptions } from './PdfOptionFields';
import { RangeSection } from './RangeSection';
import { ShareButtons } from './ShareButtons';
import { type ReportType, useShareTask } from './useShareTask';
import { VisitNotice } from './VisitNotice';

const REPORT_TYPE_OPTIONS = createOptions<ReportType>({ pdf: 'PDF', csv: 'CSV' });

const REPORT_TYPE_HINTS: Record<ReportType, string> = {
  pdf: 'A one-page summary with charts, then the details.',
  csv: 'A zip of spreadsheet files, one for each kind of record. It includes your notes.',
};

const WHOLE_JOURNAL_HINT =
  'A zip of spreadsheet files, one for each kind of record. It includes your notes, your profile, and visits and plans that are still to come.';

interface ExportFormProps {
  /** While another scope loads, `data` is that of the previous one and `currentData` is undefined. */
  query: Required<QueryState<ExportFormData>> & { currentData?: ExportFormData };
  scope: ExportScope;
  onScopeChange(scope: ExportScope): void;
}

export function ExportForm({ query, scope, onScopeChange }: ExportFormProps): ReactNode {
  const { visit, previousVisitDate, recordRange, defaultSelection, patientName: storedName } = query.data;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { locale } = useDevicePreferences();
  const [reportType, setReportType] = useState<ReportType>('pdf');
  const [pdfOptions, setPdfOptions] = useState<Omit<PdfOptions, 'photoIds'>>(() => ({
    sectionIds: listDefaultSections(visit),
    chartedSymptomIds: null,
    patientName: storedName,
    paperSize: getDefaultPaperSize(locale),
  }));
  const updatePdfOptions = useStableCallback(({ photoIds, ...changes }: Partial<PdfOptions>) => {
    if (photoIds) onScopeChange({ ...scope, photoIds });
    setPdfOptions(previous => ({ ...previous, ...changes }));
  });
  const selectRange = useStableCallback((value: RangeSelection) => onScopeChange({ ...scope, selection: value }));
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const saveProfile = useMutation(saveProfileMutation);
  const reportError = useErrorReporter();

  const selection = scope.selection ?? defaultSelection;
  const range = useMemo(() => resolveRangeSelection(selection, today, recordRange), [selection, today, recordRange]);
  const { overview, doseSpans = [] } = query.currentData ?? {};
  const isPdf = reportType === 'pdf';
  const isWholeJournal = !isPdf && selection === 'all';
  const hasData = isWholeJournal ? recordRange !== null : overview?.[isPdf ? 'hasReportData' : 'hasCsvData'];

  /** Returns null, and shows why, if the report cannot be created. */
  function submitReportOptions(): ReportOptions | null {
    if (!overview || validateAppendixSizes(overview.appendixSizes, pdfOptions.sectionIds)) {
      reportInvalidSubmit();
      return null;
    }
    const patientName = normalizeName(pdfOptions.patientName);
    // The report does not depend on this write, so it does not wait for it or fail with it.
    if (patientName && patientName !== storedName) saveProfile({ name: patientName }).catch(reportError);
    return { ...pdfOptions, patientName, range, visit, photoIds: scope.photoIds };
  }

  const { progressDialog, shareFile } = useShareTask(reportType, () => {
    if (!hasData) return null;
    if (!isPdf) return task => dispatch(runExport({ type: 'csv', range, isWholeJournal }, task));
    const options = submitReportOptions();
    return options && (task => dispatch(runExport({ type: 'pdf', ...options }, task)));
  });

  function openPreview(): void {
    const options = submitReportOptions();
    if (options) navigation.navigate('ReportPreview', { options });
  }

  return (
    <Screen
      title="Export"
      onBack={navigation.goBack}
      invalidSubmitCount={invalidSubmitCount}
      footer={
        <ShareButtons
          label="Create and share"
          secondaryAction={isPdf ? { label: 'Preview', onPress: openPreview } : null}
          isDisabled={!hasData}
          onShare={shareFile}
        />
      }
    >
      {visit && <VisitNotice visit={visit} previousVisitDate={previousVisitDate} />}
      <StaleDosePrompt />
      <RangeSection
        selection={selection}
        range={range}
        loggedDayCount={overview?.loggedDayCount}
        onChange={selectRange}
      />
      {isPdf && <DoseReviewCard range={range} spans={doseSpans} />}
      {hasData === false && (
        <Notice message="No data in this range, so there is nothing to export. Choose other dates, or log something first." />
      )}
      <SelectField<ReportType>
        label="Report type"
        hint={isWholeJournal ? WHOLE_JOURNAL_HINT : REPORT_TYPE_HINTS[reportType]}
        options={REPORT_TYPE_OPTIONS}
        value={reportType}
        onChange={setReportType}
      />
      <QueryResult query={query}>
        {({ overview: latestOverview }) =>
          isPdf &&
          latestOverview.hasReportData && (
            <PdfOptionFields
              overview={latestOverview}
              options={pdfOptions}
              isForVisit={visit !== null}
              onChange={updatePdfOptions}
            />
          )
        }
      </QueryResult>
      {!visit && <ExportEverythingSection />}
      {progressDialog}
    </Screen>
  );
}
