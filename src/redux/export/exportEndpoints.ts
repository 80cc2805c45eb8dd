import { type ExportFormData, type ExportFormRequest, loadExportForm } from '../../api/export/loadExportForm';
import { listCaptionedPhotos } from '../../api/export/photoSelection';
import { type ResolvedPhoto, resolvePhotoUris } from '../../api/logging/photo/resolvePhotoUris';
import { defineQuery, journalApi } from '../journalApi';

const exportApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getExportForm: build.query<ExportFormData, ExportFormRequest>(defineQuery(loadExportForm)),
    listCaptionedPhotos: build.query<ResolvedPhoto[], string[]>(
      defineQuery(async (context, photoIds) =>
        resolvePhotoUris(context, await listCaptionedPhotos(context.database, photoIds)),
      ),
    ),
  }),
});

export const { useGetExportFormQuery, useListCaptionedPhotosQuery } = exportApi;
