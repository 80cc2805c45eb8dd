import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Tablets from 'lucide-react-native/icons/tablets';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactNode } from 'react';

import { describeHistoryItem, getItemTime } from '../../utils/history/describeHistoryItem';
import type { HistoryItem } from '../../utils/history/types';
import type { RecordKind } from '../../utils/record/recordKinds';
import { SeverityBadge } from '../layout/Badge';
import { ListRow } from '../layout/ListRow';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';

const NOTE_PREVIEW_LENGTH = 160;

/** An entry shows its severity instead. */
const ICONS_BY_KIND: Record<RecordKind, LucideIcon | undefined> = {
  'day-log': ListChecks,
  entry: undefined,
  'symptom-free-day': Sun,
  fss: BatteryLow,
  'fatigue-rating': Watch,
  dose: Pill,
  course: CalendarRange,
  medication: PillBottle,
  intake: Tablets,
  visit: Stethoscope,
  'test-result': FlaskConical,
  event: Flag,
};

interface HistoryRowProps {
  item: HistoryItem;
  onPress(item: HistoryItem): void;
}

/** A reload creates new item objects, so they are compared by value. */
function arePropsEqual(previous: HistoryRowProps, next: HistoryRowProps): boolean {
  return previous.onPress === next.onPress && JSON.stringify(previous.item) === JSON.stringify(next.item);
}

export const HistoryRow = memo(function HistoryRow({ item, onPress }: HistoryRowProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const { title, details } = describeHistoryItem(item, dateFormatter);
  const localTime = getItemTime(item);
  const timeText = localTime && dateFormatter.formatTime(localTime);
  const entry = item.kind === 'entry' ? item.record : null;
  const prompt = entry?.source === 'watch' && entry.organIds.length === 0 ? 'Add details' : null;
  const notePreview = entry?.notes.slice(0, NOTE_PREVIEW_LENGTH).replace(/\s+/g, ' ');

  return (
    <ListRow
      title={title}
      icon={ICONS_BY_KIND[item.kind]}
      leading={entry && <SeverityBadge severity={entry.severity} />}
      trailing={<Text variant="secondary">{timeText}</Text>}
      accessibleName={[title, entry && `severity ${entry.severity}`, timeText, details, notePreview, prompt]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(item)}
    >
      <Text variant="secondary">
        {prompt ? `${details} · ` : details}
        {prompt && (
          <Text variant="secondary" weight="bold" color="primary">
            {prompt}
          </Text>
        )}
      </Text>
      {notePreview ? (
        <Text variant="secondary" color="text" numberOfLines={2}>
          {notePreview}
        </Text>
      ) : null}
    </ListRow>
  );
}, arePropsEqual);
