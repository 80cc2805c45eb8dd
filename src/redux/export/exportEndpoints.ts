import { type ExportOverview, loadExportOverview } from '../../api/export/loadExportOverview';
import { type ExportSetup, loadExportSetup } from '../../api/export/loadExportSetup';
import type { Visit } from '../../utils/care/visit/types';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { defineQuery, journalApi } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportSetup: build.query<ExportSetup, { today: LocalDate; visitId?: string }>(
      defineQuery(({ database }, { today, visitId }) => loadExportSetup(database, today, visitId)),
    ),
    getExportOverview: build.query<ExportOverview, { range: DateRange; visit: Visit | null }>(
      defineQuery((context, { range, visit }) => loadExportOverview(context, range, visit)),
    ),
  }),
});

export const { useGetExportSetupQuery, useGetExportOverviewQuery } = exportApi;
