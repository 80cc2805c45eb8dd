import { type ExportOverview, loadExportOverview } from '../../api/export/loadExportOverview';
import { type ExportSetup, loadExportSetup } from '../../api/export/loadExportSetup';
import { listCaptionedPhotos, type PhotoScope } from '../../api/export/photoSelection';
import type { LocalDate } from '../../utils/date/types';
import type { TimelinePhoto } from '../../utils/logging/photo/timeline';
import { defineQuery, journalApi } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportSetup: build.query<ExportSetup, { today: LocalDate; visitId?: string }>(
      defineQuery(({ database }, { today, visitId }) => loadExportSetup(database, today, visitId)),
    ),
    getExportOverview: build.query<ExportOverview, PhotoScope>(
      defineQuery((context, { range, visit, photoIds }) => loadExportOverview(context, range, visit, photoIds)),
    ),
    listCaptionedPhotos: build.query<TimelinePhoto[], string[]>(
      defineQuery(({ database }, photoIds) => listCaptionedPhotos(database, photoIds)),
    ),
  }),
});

export const { useGetExportSetupQuery, useGetExportOverviewQuery, useListCaptionedPhotosQuery } = exportApi;
