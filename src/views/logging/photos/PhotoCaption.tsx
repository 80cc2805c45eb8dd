import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { TimelinePhoto } from '../../../utils/logging/photo/timeline';

/** Returns the accessible name of a timeline photo. */
export function usePhotoLabel({ title, time, description }: TimelinePhoto): string {
  return `${title}, ${useDateFormatter().formatMediumDate(time.localDate)}, ${description}`;
}

export function PhotoCaption({ item }: { item: TimelinePhoto }): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  return (
    <View>
      <Text variant="label">{formatMediumDate(item.time.localDate)}</Text>
      <Text variant="secondary">{item.description}</Text>
    </View>
  );
}
