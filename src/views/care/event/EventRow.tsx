import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Hospital from 'lucide-react-native/icons/hospital';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { formatEventDates, getEventName } from '../../../utils/care/event/describeEvent';
import type { EventKind, HealthEvent } from '../../../utils/care/event/types';

const ICONS_BY_KIND: Record<EventKind, LucideIcon> = {
  flare: Flame,
  'hospital-stay': Hospital,
  'emergency-visit': Ambulance,
  infection: Thermometer,
  procedure: ScanLine,
  other: Flag,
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
