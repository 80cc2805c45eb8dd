import type { LocalDate } from '../../utils/date/types';
import {
  getDefaultRangeSelection,
  type RangeSelection,
  resolveRangeSelection,
} from '../../utils/export/rangeSelection';
import type { DoseSpan } from '../../utils/treatment/doseReview/doseSpans';
import type { JournalContext } from '../JournalContext';
import { loadDoseSpans } from '../treatment/doseReview/loadDoseSpans';
import { type ExportOverview, loadExportOverview } from './loadExportOverview';
import { type ExportSetup, loadExportSetup } from './loadExportSetup';

/** The choices that decide what an export holds. Null selects the default. */
export interface ExportScope {
  selection: RangeSelection | null;
  photoIds: readonly string[] | null;
}

export interface ExportFormRequest extends ExportScope {
  today: LocalDate;
  visitId?: string;
}

export interface ExportFormData extends ExportSetup {
  defaultSelection: RangeSelection;
  overview: ExportOverview;
  doseSpans: DoseSpan[];
}

export async function loadExportForm(
  context: JournalContext,
  { today, visitId, selection, photoIds }: ExportFormRequest,
): Promise<ExportFormData> {
  const setup = await loadExportSetup(context.database, today, visitId);
  const defaultSelection = getDefaultRangeSelection(setup.visit?.localDate ?? null, setup.previousVisitDate, today);
  const range = resolveRangeSelection(selection ?? defaultSelection, today, setup.recordRange);
  return {
    ...setup,
    defaultSelection,
    overview: await loadExportOverview(context, range, setup.visit, photoIds),
    doseSpans: await loadDoseSpans(context.database, range),
  };
}
