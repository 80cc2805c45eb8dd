import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useCallback, useState } from 'react';

import { OrganTimelineCard } from '../../component/chart/OrganTimelineCard';
import { Dialog } from '../../component/feedback/Dialog';
import { Button } from '../../component/form/Button';
import { SeverityBadge } from '../../component/layout/Badge';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import type { HistoryFilter } from '../../utils/history/types';
import type { OrganTimeline, TimelineCell } from '../../utils/insights/organTimeline';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../utils/logging/entry/organs';

export const OrganTimelineSection = memo(function OrganTimelineSection({
  timeline,
}: {
  timeline: OrganTimeline;
}): ReactNode {
  const navigation = useNavigation();
  const { formatMonth, formatRange } = useDateFormatter();
  const [openOrgan, setOpenOrgan] = useState<OrganFilter | null>(null);
  const openRow = timeline.rows.find(row => row.organ === openOrgan);

  const openHistory = useCallback(
    (filter: HistoryFilter) => {
      setOpenOrgan(null);
      navigation.navigate('Tabs', { screen: 'History', params: { filter } });
    },
    [navigation],
  );

  const openCell = useCallback(
    (organ: OrganFilter, { period, hasEntries }: TimelineCell) =>
      openHistory(hasEntries ? { organ, range: period } : { kinds: ['symptom-free-day'], range: period }),
    [openHistory],
  );

  return (
    <Section title="Whole-body timeline">
      <OrganTimelineCard timeline={timeline} onPressOrgan={setOpenOrgan} onPressCell={openCell} />
      {openRow && (
        <Dialog
          title={ORGAN_FILTER_NAMES[openRow.organ]}
          footer={
            <Button
              variant="secondary"
              label="See all in History"
              onPress={() => openHistory({ organ: openRow.organ, range: timeline.range })}
            />
          }
          onClose={() => setOpenOrgan(null)}
        >
          <PagedListCard
            items={[...openRow.cells].reverse()}
            pluralNoun={`${timeline.unit}s`}
            renderItem={cell => (
              <ListRow
                key={cell.period.startDate}
                leading={<SeverityBadge severity={cell.severity} />}
                title={timeline.unit === 'month' ? formatMonth(cell.period.startDate) : formatRange(cell.period)}
                subtitle={cell.hasEntries ? `Highest severity ${cell.severity}` : 'No symptoms on the days logged'}
                onPress={() => openCell(openRow.organ, cell)}
              />
            )}
          />
        </Dialog>
      )}
    </Section>
  );
});
