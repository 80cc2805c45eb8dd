import { memo, type ReactNode } from 'react';

import { describeHistoryItem } from '../../utils/history/describeHistoryItem';
import type { HistoryItem } from '../../utils/history/types';
import { useDateFormatter, useToday } from '../platform/PlatformProvider';
import { RecordRow } from './RecordRow';

interface HistoryRowProps {
  item: HistoryItem;
  onPress(item: HistoryItem): void;
}

/** A reload creates new item objects, so they are compared by value. */
function arePropsEqual(previous: HistoryRowProps, next: HistoryRowProps): boolean {
  return previous.onPress === next.onPress && JSON.stringify(previous.item) === JSON.stringify(next.item);
}

/** One item as History shows it, for a card on another screen. */
export const HistoryRow = memo(function HistoryRow({ item, onPress }: HistoryRowProps): ReactNode {
  const description = describeHistoryItem(item, { dateFormatter: useDateFormatter(), today: useToday() });
  return <RecordRow description={description} onPress={() => onPress(item)} />;
}, arePropsEqual);
