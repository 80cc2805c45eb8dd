import { deleteProperty, setProperty } from '../../api/database/propertyRepository';
import { type ExportOverview, loadExportOverview } from '../../api/export/loadExportOverview';
import { type ExportSetup, loadExportSetup } from '../../api/export/loadExportSetup';
import type { Visit } from '../../utils/care/visit/types';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportSetup: build.query<ExportSetup, { today: LocalDate; visitId?: string }>(
      defineQuery(({ database }, { today, visitId }) => loadExportSetup(database, today, visitId)),
    ),
    getExportOverview: build.query<ExportOverview, { range: DateRange; visit: Visit | null }>(
      defineQuery((context, { range, visit }) => loadExportOverview(context, range, visit)),
    ),
    savePatientName: build.mutation<void, string>(
      defineTransaction((transaction, name) =>
        name === '' ? deleteProperty(transaction, 'report-name') : setProperty(transaction, 'report-name', name),
      ),
    ),
  }),
});

export const { useGetExportSetupQuery, useGetExportOverviewQuery, useSavePatientNameMutation } = exportApi;
