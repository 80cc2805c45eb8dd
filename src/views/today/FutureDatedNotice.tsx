import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { describeHistoryItem } from '../../utils/history/describeHistoryItem';
import { getItemDate } from '../../utils/history/itemIdentity';
import { joinDetails } from '../../utils/text/format';
import { useHistoryActions } from '../history/useHistoryActions';
import { useTodayValue } from './useTodayValue';

/** Asks about a wrong clock for as long as a record lies in the future. */
export function FutureDatedNotice(): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { openItem } = useHistoryActions();
  const items = useTodayValue('futureDatedItems');
  if (!items?.length) return null;
  return (
    <Section title="Dated in the future">
      <Notice
        icon="calendar-clock"
        message={`This phone says it is ${dateFormatter.formatFullDate(today)}. If its date or time is wrong, correct that in the phone’s settings. Otherwise open each record to redate or delete it. Until then it is not counted.`}
      />
      <ListCard>
        {items.map(item => {
          const { title, timeText } = describeHistoryItem(item, { dateFormatter, today });
          const subtitle = joinDetails([dateFormatter.formatFullDate(getItemDate(item)), timeText]);
          return <ListRow key={item.record.id} title={title} subtitle={subtitle} onPress={() => openItem(item)} />;
        })}
      </ListCard>
    </Section>
  );
}
