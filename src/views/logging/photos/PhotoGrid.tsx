import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { ContentColumn } from '../../../component/layout/Flex';
import { useListPhotosInfiniteQuery } from '../../../redux/logging/photoEndpoints';
import type { OrganFilter } from '../../../utils/logging/entry/organs';
import type { TimelinePhoto } from '../../../utils/logging/photo/timeline';
import { SCREEN_MARGIN } from '../../../utils/tokens/metrics';
import { PhotoTile, TILE_PADDING } from './PhotoTile';

interface PhotoGridProps {
  organ: OrganFilter | null;
  /** Null unless the user is choosing photos to compare. */
  selection: readonly TimelinePhoto[] | null;
  onPress(item: TimelinePhoto): void;
}

const Frame = styled(ContentColumn)`
  flex: 1;
  padding: 0;
`;

export function PhotoGrid({ organ, selection, onPress }: PhotoGridProps): ReactNode {
  const { isLargeText } = useTheme();
  const query = useListPhotosInfiniteQuery(organ);
  return (
    <Frame>
      <QueryResult query={query}>
        {({ pages }) => (
          <FlashList
            data={pages.flatMap(page => page.items)}
            numColumns={isLargeText ? 1 : 2}
            keyExtractor={item => item.photo.id}
            renderItem={({ item }) => (
              <PhotoTile
                item={item}
                isSelected={selection?.some(({ photo }) => photo.id === item.photo.id)}
                onPress={onPress}
              />
            )}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            onEndReachedThreshold={1}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - TILE_PADDING, paddingBottom: 16 }}
          />
        )}
      </QueryResult>
    </Frame>
  );
}
