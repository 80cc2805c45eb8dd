import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import type { ExportSetup } from '../../api/export/loadExportSetup';
import { Notice } from '../../component/feedback/Notice';
import { QueryResult } from '../../component/feedback/QueryResult';
import { Button } from '../../component/form/Button';
import { createOptions } from '../../component/form/options';
import { SelectField } from '../../component/form/SelectField';
import { Screen } from '../../component/layout/Screen';
import { useDevicePreferences, useToday } from '../../component/platform/PlatformProvider';
import { useSaveProfileMutation } from '../../redux/care/profileEndpoints';
import { useGetExportOverviewQuery } from '../../redux/export/exportEndpoints';
import { validateAppendixSizes } from '../../utils/export/appendixLimits';
import { getDefaultPaperSize } from '../../utils/export/paper';
import { getDefaultRangeSelection, resolveRangeSelection } from '../../utils/export/rangeSelection';
import { listDefaultSections } from '../../utils/export/sections';
import { normalizeName } from '../../utils/text/names';
import { useInvalidSubmit } from '../recordForm/useInvalidSubmit';
import { StaleDosePrompt } from '../treatment/dose/StaleDosePrompt';
import { ExportEverythingSection } from './ExportEverythingSection';
import { PdfOptionFields, type PdfOptions } from './PdfOptionFields';
import { RangeSection } from './RangeSection';
import { type ReportType, useExportTask } from './useExportTask';
import { VisitNotice } from './VisitNotice';

const REPORT_TYPE_OPTIONS = createOptions<ReportType>({ pdf: 'PDF', csv: 'CSV' });

const REPORT_TYPE_HINTS: Record<ReportType, string> = {
  pdf: 'A one-page summary with charts, then the details.',
  csv: 'A zip of spreadsheet files, one for each kind of record. It includes your notes.',
};

export function ExportForm({ setup }: { setup: ExportSetup }): ReactNode {
  const { visit, previousVisitDate, journalRange } = setup;
  const navigation = useNavigation();
  const today = useToday();
  const { locale } = useDevicePreferences();
  const [selection, setSelection] = useState(() =>
    getDefaultRangeSelection(visit?.localDate ?? null, previousVisitDate, today),
  );
  const [reportType, setReportType] = useState<ReportType>('pdf');
  const [pdfOptions, setPdfOptions] = useState<PdfOptions>(() => ({
    sectionIds: listDefaultSections(visit),
    chartedSymptomIds: null,
    patientName: setup.patientName,
    paperSize: getDefaultPaperSize(locale),
  }));
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const [saveProfile] = useSaveProfileMutation();
  const { progressDialog, exportFile } = useExportTask(reportType);

  const range = resolveRangeSelection(selection, today, journalRange);
  const overviewQuery = useGetExportOverviewQuery({ range, visit });
  const overview = overviewQuery.currentData;

  function submitExport(): void {
    const limitError =
      reportType === 'pdf' && overview && validateAppendixSizes(overview.appendixSizes, pdfOptions.sectionIds);
    if (limitError) return reportInvalidSubmit();
    const patientName = normalizeName(pdfOptions.patientName);
    // The report does not depend on this write, so it does not wait for it or fail with it.
    if (patientName !== setup.patientName) void saveProfile({ name: patientName });
    void exportFile({ ...pdfOptions, patientName, range, visit });
  }

  return (
    <Screen
      title="Export"
      onBack={navigation.goBack}
      invalidSubmitCount={invalidSubmitCount}
      footer={<Button label="Create and share" icon={Share} isDisabled={!overview?.hasData} onPress={submitExport} />}
    >
      {visit && <VisitNotice visit={visit} previousVisitDate={previousVisitDate} />}
      <StaleDosePrompt />
      <RangeSection
        selection={selection}
        range={range}
        loggedDayCount={overview?.loggedDayCount}
        onChange={setSelection}
      />
      {overview?.hasData === false && (
        <Notice message="No data in this range, so there is nothing to export. Choose other dates, or log something first." />
      )}
      <SelectField<ReportType>
        label="Report type"
        hint={REPORT_TYPE_HINTS[reportType]}
        options={REPORT_TYPE_OPTIONS}
        value={reportType}
        onChange={setReportType}
      />
      <QueryResult query={overviewQuery}>
        {latestOverview =>
          reportType === 'pdf' &&
          latestOverview.hasData && (
            <PdfOptionFields
              overview={latestOverview}
              options={pdfOptions}
              isForVisit={visit !== null}
              onChange={changes => setPdfOptions(previous => ({ ...previous, ...changes }))}
            />
          )
        }
      </QueryResult>
      {!visit && <ExportEverythingSection />}
      {progressDialog}
    </Screen>
  );
}
