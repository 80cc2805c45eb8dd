import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { describeTimelinePhoto, type TimelinePhoto } from '../../utils/photo/timeline';

/** Returns the accessible name of `item`: its caption, and its position if the entry has several photos. */
export function usePhotoLabel(item: TimelinePhoto): string {
  const { formatMediumDate } = useDateFormatter();
  const { time, photos } = item.entry;
  const photoNumber = photos.findIndex(photo => photo.id === item.photo.id) + 1;
  const position = photos.length > 1 ? ` ${photoNumber} of ${photos.length}` : '';
  return `Photo${position}, ${formatMediumDate(time.localDate)}, ${describeTimelinePhoto(item)}`;
}

export function PhotoCaption({ item }: { item: TimelinePhoto }): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  return (
    <View>
      <Text variant="label">{formatMediumDate(item.entry.time.localDate)}</Text>
      <Text variant="secondary">{describeTimelinePhoto(item)}</Text>
    </View>
  );
}
