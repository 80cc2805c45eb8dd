import { type ReactNode, useMemo, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { groupBy } from '../../utils/collection/groupBy';
import type { SkippedRow } from '../../utils/import/types';
import { formatCount } from '../../utils/text/format';

const LINES_PER_ROW = 8;

function formatLineNumbers(rows: SkippedRow[]): string {
  return `${rows.length === 1 ? 'Line' : 'Lines'} ${rows.map(row => row.lineNumber).join(', ')}`;
}

function AllLinesDialog({ reason, rows, onClose }: { reason: string; rows: SkippedRow[]; onClose(): void }): ReactNode {
  const offsets = Array.from({ length: Math.ceil(rows.length / LINES_PER_ROW) }, (_, index) => index * LINES_PER_ROW);
  return (
    <Dialog title={reason} onClose={onClose}>
      <PagedListCard
        items={offsets}
        pluralNoun="lines"
        renderItem={offset => (
          <ListRow key={offset} title={formatLineNumbers(rows.slice(offset, offset + LINES_PER_ROW))} />
        )}
      />
    </Dialog>
  );
}

/** Groups `rows` by reason, so that one misread date is not buried under thousands of rows of another category. */
export function SkippedRowsSection({ rows }: { rows: SkippedRow[] }): ReactNode {
  const rowsByReason = useMemo(() => groupBy(rows, row => row.reason), [rows]);
  const [openReason, setOpenReason] = useState<string | null>(null);
  if (rows.length === 0) return null;
  return (
    <Section title="Not imported">
      <PagedListCard
        items={[...rowsByReason]}
        pluralNoun="reasons"
        renderItem={([reason, reasonRows]) => {
          const lines = formatLineNumbers(reasonRows.slice(0, LINES_PER_ROW));
          const hiddenCount = reasonRows.length - LINES_PER_ROW;
          return hiddenCount > 0 ? (
            <ListRow
              key={reason}
              title={`${lines} and ${formatCount(hiddenCount, 'more', 'more')}`}
              subtitle={reason}
              onPress={() => setOpenReason(reason)}
            />
          ) : (
            <ListRow key={reason} title={lines} subtitle={reason} />
          );
        }}
      />
      {openReason !== null && (
        <AllLinesDialog
          reason={openReason}
          rows={rowsByReason.get(openReason) ?? []}
          onClose={() => setOpenReason(null)}
        />
      )}
    </Section>
  );
}
