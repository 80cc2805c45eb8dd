import { listPhotoOrgans, loadPhotoPage } from '../../api/logging/photo/photoRepository';
import { getJournalPath } from '../../api/files/paths';
import type { OrganFilter } from '../../utils/logging/entry/organs';
import type { PhotoPage } from '../../utils/logging/photo/timeline';
import { createQueryFn, journalApi } from '../journalApi';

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
        getNextPageParam: (page, _pages, pageIndex) => (page.hasNextPage ? pageIndex + 1 : null),
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        database.runExclusive(executor => loadPhotoPage(executor, queryArg, pageParam)),
      ),
      providesTags: ['Entry', 'Symptom'],
      // Pages hold only paths and captions, so they are all kept while the timeline is open and released with it.
      // FlashList loses its scroll position if a page is evicted as another of the same size is added.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetPhotoUriQuery, useListPhotoOrgansQuery, useListPhotosInfiniteQuery } = photoApi;
