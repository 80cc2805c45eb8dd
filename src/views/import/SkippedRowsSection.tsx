import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import type { SkippedGroup } from '../../utils/import/diary/SkippedRows';
import { formatCount } from '../../utils/text/format';

const LINES_PER_ROW = 8;

function formatLineNumbers(lineNumbers: number[]): string {
  return `${lineNumbers.length === 1 ? 'Line' : 'Lines'} ${lineNumbers.join(', ')}`;
}

function AllLinesDialog({ reason, lineNumbers, onClose }: SkippedGroup & { onClose(): void }): ReactNode {
  const offsets = Array.from(
    { length: Math.ceil(lineNumbers.length / LINES_PER_ROW) },
    (_, index) => index * LINES_PER_ROW,
  );
  return (
    <Dialog title={reason} onClose={onClose}>
      <PagedListCard
        items={offsets}
        pluralNoun="lines"
        renderItem={offset => (
          <ListRow key={offset} title={formatLineNumbers(lineNumbers.slice(offset, offset + LINES_PER_ROW))} />
        )}
      />
    </Dialog>
  );
}

/** Lists by reason, so that one misread date is not buried under thousands of rows of another category. */
export const SkippedRowsSection = memo(function SkippedRowsSection({ groups }: { groups: SkippedGroup[] }): ReactNode {
  const [openGroup, setOpenGroup] = useState<SkippedGroup | null>(null);
  if (groups.length === 0) return null;
  return (
    <Section title="Not imported">
      <PagedListCard
        items={groups}
        pluralNoun="reasons"
        renderItem={group => {
          const { reason, lineNumbers } = group;
          const lines = formatLineNumbers(lineNumbers.slice(0, LINES_PER_ROW));
          const hiddenCount = lineNumbers.length - LINES_PER_ROW;
          return hiddenCount > 0 ? (
            <ListRow
              key={reason}
              title={`${lines} and ${formatCount(hiddenCount, 'more', 'more')}`}
              subtitle={reason}
              onPress={() => setOpenGroup(group)}
            />
          ) : (
            <ListRow key={reason} title={lines} subtitle={reason} />
          );
        }}
      />
      {openGroup && <AllLinesDialog {...openGroup} onClose={() => setOpenGroup(null)} />}
    </Section>
  );
});
