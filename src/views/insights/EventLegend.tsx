import { type ReactNode, useState } from 'react';

import { Button } from '../../component/form/Button';
import { Column } from '../../component/layout/Flex';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { formatEventDates, getEventName } from '../../utils/care/event/describeEvent';
import type { HealthEvent } from '../../utils/care/event/types';
import { formatCount } from '../../utils/text/format';

const INITIAL_EVENT_COUNT = 6;

/** Names the numbered bands of the timeline, at first only the latest. */
export function EventLegend({ events }: { events: readonly HealthEvent[] }): ReactNode {
  const dateFormatter = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, events.length - INITIAL_EVENT_COUNT);
  if (events.length === 0) return null;
  return (
    <Column gap={4}>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={`Show ${formatCount(hiddenCount, 'earlier event')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {events.slice(hiddenCount).map((event, index) => (
        <Text key={event.id} variant="secondary" color="text">
          <Text variant="secondary" weight="bold" color="text">
            {hiddenCount + index + 1}
          </Text>
          {` ${getEventName(event)} · ${formatEventDates(event, dateFormatter)}`}
        </Text>
      ))}
    </Column>
  );
}
