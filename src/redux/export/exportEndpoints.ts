import { deleteProperty, setProperty } from '../../api/database/propertyRepository';
import { loadExportOverview, type ExportOverview } from '../../api/export/loadExportOverview';
import { loadExportSetup, type ExportSetup } from '../../api/export/loadExportSetup';
import type { DateRange, LocalDate } from '../../utils/date/types';
import type { Visit } from '../../utils/care/visit/types';
import { createQueryFn, createTransactionFn, journalApi, RECORD_TAGS } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportSetup: build.query<ExportSetup, { today: LocalDate; visitId?: string }>({
      queryFn: createQueryFn(({ database }, { today, visitId }) => loadExportSetup(database, today, visitId)),
      providesTags: [...RECORD_TAGS, 'Visit', 'Property'],
    }),
    getExportOverview: build.query<ExportOverview, { range: DateRange; visit: Visit | null }>({
      queryFn: createQueryFn((context, { range, visit }) => loadExportOverview(context, range, visit)),
      providesTags: [...RECORD_TAGS, 'Symptom', 'Course', 'Medication'],
    }),
    savePatientName: build.mutation<void, string>({
      queryFn: createTransactionFn((transaction, name) =>
        name === '' ? deleteProperty(transaction, 'report-name') : setProperty(transaction, 'report-name', name),
      ),
      invalidatesTags: ['Property'],
    }),
  }),
});

export const { useGetExportSetupQuery, useGetExportOverviewQuery, useSavePatientNameMutation } = exportApi;
