import type { ReactNode } from 'react';

import type { WatchStatus } from '../../api/platform/WatchTransport';
import { Notice } from '../../component/feedback/Notice';
import { QueryResult } from '../../component/feedback/QueryResult';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { useGetWatchSummaryQuery } from '../../redux/watch/watchEndpoints';
import { getLocalTime } from '../../utils/date/recordTime';
import type { RecordTime } from '../../utils/date/types';
import { formatCount } from '../../utils/text/format';

const STATUS_TEXTS: Record<WatchStatus, { title: string; subtitle: string }> = {
  ready: { title: 'Apple Watch paired', subtitle: 'Entries wait on your watch until this phone has saved them.' },
  'not-installed': {
    title: 'Firn is not on your watch',
    subtitle: 'Open the Watch app on this iPhone and install Firn from Available Apps.',
  },
  'not-paired': { title: 'No watch paired', subtitle: 'Pair an Apple Watch with this iPhone to log from your wrist.' },
  unsupported: { title: 'Not available on this device', subtitle: 'The watch app needs an iPhone.' },
};

export function WatchStatusSection(): ReactNode {
  const query = useGetWatchSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const formatSyncTime = (time: RecordTime | null): string =>
    time ? `${formatRelativeDate(time.localDate, today)} at ${formatTime(getLocalTime(time))}` : 'Nothing received yet';

  return (
    <Section title="Watch">
      <QueryResult query={query}>
        {({ status, lastSyncTime, rejectedMessageCount }) => (
          <>
            <ListCard>
              <ListRow icon="watch" {...STATUS_TEXTS[status]} />
              {(status === 'ready' || lastSyncTime) && (
                <ListRow icon="refresh-cw" title="Last sync" subtitle={formatSyncTime(lastSyncTime)} />
              )}
            </ListCard>
            {rejectedMessageCount > 0 && (
              <Notice
                message={`${formatCount(rejectedMessageCount, 'entry', 'entries')} from your watch could not be read. Firn has kept the data and tries again after each update.`}
              />
            )}
          </>
        )}
      </QueryResult>
    </Section>
  );
}
