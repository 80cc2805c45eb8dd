import { type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { createOptions } from '../../component/form/options';
import { RadioList } from '../../component/form/RadioList';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { assignColumnRole, COLUMN_ROLE_LABELS, type ColumnRole, getColumnTitle } from '../../utils/import/columnRoles';

interface ColumnsSectionProps {
  headers: string[];
  columnRoles: ColumnRole[];
  onChange(columnRoles: ColumnRole[]): void;
}

export function ColumnsSection({ headers, columnRoles, onChange }: ColumnsSectionProps): ReactNode {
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
          <RadioList
            label="Column content"
            options={createOptions(COLUMN_ROLE_LABELS)}
            value={editedColumn.role}
            onChange={role => {
              onChange(assignColumnRole(columnRoles, editedColumn.index, role));
              setEditedColumn(null);
            }}
          />
        </Dialog>
      )}
    </Section>
  );
}
