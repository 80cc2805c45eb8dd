import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { createOptions } from '../../component/form/options';
import { RadioList } from '../../component/form/RadioList';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { quoteCell } from '../../utils/import/cellText';
import { assignColumnRole, COLUMN_ROLE_LABELS, getColumnTitle } from '../../utils/import/mapping/columnRoles';
import type { ImportMapping } from '../../utils/import/mapping/types';
import type { ImportTable } from '../../utils/import/table/types';

const EXAMPLE_COUNT = 3;

interface ColumnsSectionProps {
  table: ImportTable;
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}

function describeSamples(samples: readonly string[]): string {
  const examples = [...new Set(samples)].slice(0, EXAMPLE_COUNT).map(quoteCell);
  return examples.length > 0 ? `For example: ${examples.join(', ')}` : 'This column is empty.';
}

export const ColumnsSection = memo(function ColumnsSection({
  table: { headers, columnSamples },
  mapping,
  onChange,
}: ColumnsSectionProps): ReactNode {
  const { columnRoles } = mapping;
  const columns = columnRoles.map((role, index) => ({ role, index, title: getColumnTitle(headers[index], index) }));
  const [editedColumn, setEditedColumn] = useState<(typeof columns)[number] | null>(null);
  return (
    <Section title="Columns">
      <PagedListCard
        items={columns}
        pluralNoun="columns"
        renderItem={column => (
          <ListRow
            key={column.index}
            title={column.title}
            subtitle={COLUMN_ROLE_LABELS[column.role]}
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <Dialog title={`What is in “${editedColumn.title}”?`} onClose={() => setEditedColumn(null)}>
          <Text variant="secondary">{describeSamples(columnSamples[editedColumn.index] ?? [])}</Text>
          <RadioList
            label="Column content"
            options={createOptions(COLUMN_ROLE_LABELS)}
            value={editedColumn.role}
            onChange={role => {
              onChange({ ...mapping, columnRoles: assignColumnRole(columnRoles, editedColumn.index, role) });
              setEditedColumn(null);
            }}
          />
        </Dialog>
      )}
    </Section>
  );
});
