import { type ReactNode, useState } from 'react';

import { QueryResult, type QueryState } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import type { NameDialogProps } from '../../../component/form/NameDialog';
import { Card, ListCard } from '../../../component/layout/Card';
import { WrappingRow } from '../../../component/layout/Flex';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import type { CatalogItem } from '../../../utils/record/types';
import { useAction } from '../../hooks/useAction';

type EditorProps<Item> = Pick<NameDialogProps, 'saveLabel' | 'otherItems' | 'onClose'> & { onSave(item: Item): void };

interface CustomItemSectionProps<Item> {
  title: string;
  emptyMessage: string;
  /** Yields the built-in items too, because a custom item cannot take one of their names. */
  query: QueryState<Item[]>;
  updateItem(item: Item): Promise<void>;
  renderEditor(item: Item, props: EditorProps<Item>): ReactNode;
}

export function CustomItemSection<Item extends CatalogItem>({
  title,
  emptyMessage,
  query,
  updateItem,
  renderEditor,
}: CustomItemSectionProps<Item>): ReactNode {
  const runAction = useAction();
  const [editedItem, setEditedItem] = useState<Item | null>(null);

  async function saveEditedItem(item: Item): Promise<void> {
    if (await runAction(() => updateItem(item), { successMessage: `${item.name} saved` })) setEditedItem(null);
  }

  function renderRow(item: Item): ReactNode {
    const visibilityLabel = item.isHidden ? 'Show' : 'Hide';
    const actions = (
      <WrappingRow gap={16}>
        <Button
          variant="text"
          isCompact
          label="Rename"
          accessibleName={`Rename ${item.name}`}
          onPress={() => setEditedItem(item)}
        />
        <Button
          variant="text"
          isCompact
          label={visibilityLabel}
          accessibleName={`${visibilityLabel} ${item.name}`}
          onPress={() => runAction(() => updateItem({ ...item, isHidden: !item.isHidden }))}
        />
      </WrappingRow>
    );
    return (
      <ListRow key={item.id} title={item.name} subtitle={item.isHidden ? 'Hidden' : undefined} trailing={actions} />
    );
  }

  function renderList(items: Item[]): ReactNode {
    const customItems = items.filter(item => item.isCustom);
    if (customItems.length > 0) return <ListCard>{customItems.map(renderRow)}</ListCard>;
    return (
      <Card>
        <Text variant="control" color="textSecondary">
          {emptyMessage}
        </Text>
      </Card>
    );
  }

  return (
    <Section title={title}>
      <QueryResult query={query}>{renderList}</QueryResult>
      {editedItem &&
        renderEditor(editedItem, {
          saveLabel: 'Save',
          otherItems: query.data?.filter(item => item.id !== editedItem.id),
          onSave: saveEditedItem,
          onClose: () => setEditedItem(null),
        })}
    </Section>
  );
}
