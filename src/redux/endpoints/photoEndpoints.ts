import { listPhotoOrgans, loadPhotoPage } from '../../api/database/repositories/photoRepository';
import { getJournalPath } from '../../api/files/paths';
import type { OrganFilter } from '../../utils/entry/organs';
import type { PhotoPage } from '../../utils/photo/timeline';
import { createQueryFn, journalApi } from '../journalApi';

const MAX_CACHED_PAGES = 6;

const photoApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string, string>({
      queryFn: createQueryFn(({ fileStore }, relativePath) =>
        fileStore.getImageUri(getJournalPath(fileStore, relativePath)),
      ),
    }),
    listPhotoOrgans: build.query<OrganFilter[], void>({
      queryFn: createQueryFn(({ database }) => listPhotoOrgans(database)),
      providesTags: ['Entry'],
    }),
    listPhotos: build.infiniteQuery<PhotoPage, OrganFilter | null, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        maxPages: MAX_CACHED_PAGES,
        getNextPageParam: (page, _pages, pageIndex) => (page.hasNextPage ? pageIndex + 1 : null),
        getPreviousPageParam: (_page, _pages, pageIndex) => (pageIndex > 0 ? pageIndex - 1 : null),
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        database.runExclusive(executor => loadPhotoPage(executor, queryArg, pageParam)),
      ),
      providesTags: ['Entry', 'Symptom'],
      // A cached result can lack its first pages, and the timeline must reopen at the newest photo.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetPhotoUriQuery, useListPhotoOrgansQuery, useListPhotosInfiniteQuery } = photoApi;
