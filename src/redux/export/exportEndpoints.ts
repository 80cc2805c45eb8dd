import { type ExportOverview, loadExportOverview } from '../../api/export/loadExportOverview';
import { type ExportSetup, loadExportSetup } from '../../api/export/loadExportSetup';
import { listCaptionedPhotos, type PhotoScope } from '../../api/export/photoSelection';
import { type ResolvedPhoto, resolvePhotoUris } from '../../api/logging/photo/resolvePhotoUris';
import type { LocalDate } from '../../utils/date/types';
import { defineQuery, journalApi } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportSetup: build.query<ExportSetup, { today: LocalDate; visitId?: string }>(
      defineQuery(({ database }, { today, visitId }) => loadExportSetup(database, today, visitId)),
    ),
    getExportOverview: build.query<ExportOverview, PhotoScope>(
      defineQuery((context, { range, visit, photoIds }) => loadExportOverview(context, range, visit, photoIds)),
    ),
    listCaptionedPhotos: build.query<ResolvedPhoto[], string[]>(
      defineQuery(async (context, photoIds) =>
        resolvePhotoUris(context, await listCaptionedPhotos(context.database, photoIds)),
      ),
    ),
  }),
});

export const { useGetExportSetupQuery, useGetExportOverviewQuery, useListCaptionedPhotosQuery } = exportApi;
