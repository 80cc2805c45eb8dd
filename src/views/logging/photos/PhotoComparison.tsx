import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Column, Row } from '../../../component/layout/Flex';
import { PhotoOverlay } from '../../../component/photo/PhotoOverlay';
import { sortOldestFirst, type TimelinePhoto } from '../../../utils/logging/photo/timeline';
import { PhotoCaption, usePhotoLabel } from './PhotoCaption';
import { StoredPhoto } from './StoredPhoto';

const MIN_ASPECT_RATIO = 0.5;

const Panes = styled(Row)`
  padding: 0 8px;
  align-items: flex-start;
`;

const PaneFrame = styled(Column)`
  flex: 1;
`;

function Pane({ item, aspectRatio }: { item: TimelinePhoto; aspectRatio: number }): ReactNode {
  return (
    <PaneFrame>
      <View style={{ aspectRatio }}>
        <StoredPhoto photo={item.photo} label={usePhotoLabel(item)} resizeMode="contain" />
      </View>
      <PhotoCaption item={item} />
    </PaneFrame>
  );
}

/** Shows `items` side by side and uncropped, with the oldest on the left. */
export function PhotoComparison({ items, onClose }: { items: readonly TimelinePhoto[]; onClose(): void }): ReactNode {
  const aspectRatio = Math.max(Math.min(...items.map(({ photo }) => photo.width / photo.height)), MIN_ASPECT_RATIO);
  return (
    <PhotoOverlay title="Side by side" onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <Panes>
          {sortOldestFirst(items).map(item => (
            <Pane key={item.photo.id} item={item} aspectRatio={aspectRatio} />
          ))}
        </Panes>
      </ScrollView>
    </PhotoOverlay>
  );
}
