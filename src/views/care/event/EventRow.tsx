import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { formatEventDates, getEventName } from '../../../utils/care/event/describeEvent';
import type { EventKind, HealthEvent } from '../../../utils/care/event/types';
import type { IconName } from '../../../utils/tokens/icons';

const ICONS_BY_KIND: Record<EventKind, IconName> = {
  flare: 'flame',
  'hospital-stay': 'hospital',
  'emergency-visit': 'ambulance',
  infection: 'thermometer',
  procedure: 'scan-line',
  other: 'flag',
};

export function EventRow({ event }: { event: HealthEvent }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon={ICONS_BY_KIND[event.kind]}
      title={getEventName(event)}
      subtitle={formatEventDates(event, useDateFormatter())}
      onPress={() => navigate('EventForm', { eventId: event.id })}
    />
  );
}
