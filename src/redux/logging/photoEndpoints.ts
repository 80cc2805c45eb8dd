import { listPhotoOrgans, loadPhotoPage } from '../../api/logging/photo/photoRepository';
import { type ResolvedPhoto, resolvePhotoUri, resolvePhotoUris } from '../../api/logging/photo/resolvePhotoUris';
import type { OrganFilter } from '../../utils/logging/entry/organs';
import type { PhotoPage } from '../../utils/logging/photo/timeline';
import { defineQuery, defineStaticQuery, journalApi } from '../journalApi';

interface ResolvedPhotoPage extends PhotoPage {
  items: ResolvedPhoto[];
}

const photoApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUri: build.query<string | null, string>(defineStaticQuery(resolvePhotoUri)),
    listPhotoOrgans: build.query<OrganFilter[], void>(defineQuery(({ database }) => listPhotoOrgans(database))),
    listPhotos: build.infiniteQuery<ResolvedPhotoPage, OrganFilter | null, number>({
      ...defineQuery(async (context, { queryArg, pageParam }) => {
        const page = await context.database.runExclusive(executor => loadPhotoPage(executor, queryArg, pageParam));
        return { ...page, items: await resolvePhotoUris(context, page.items) };
      }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, _pages, pageIndex) => (page.hasNextPage ? pageIndex + 1 : null),
      },
      // Pages hold only paths and captions, so they are all kept while the timeline is open and released with it.
      // FlashList loses its scroll position if a page is evicted as another of the same size is added.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetPhotoUriQuery, useListPhotoOrgansQuery, useListPhotosInfiniteQuery } = photoApi;
