import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../form/Button';
import { ListCard } from './Card';

const PAGE_SIZE = 30;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Completes the button label "Show more …". */
  pluralNoun: string;
  renderItem(item: Item, index: number): ReactElement;
}

/** A `ListCard` for a list of any length inside a scrolling screen. It renders one more page per tap. */
export function PagedListCard<Item>({ items, pluralNoun, renderItem }: PagedListCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>{items.slice(0, visibleCount).map(renderItem)}</ListCard>
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more ${pluralNoun}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
