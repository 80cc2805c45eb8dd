import { estimateLineCount } from '../../text/textMetrics';
import { type Block, buildSmallPrint, type OptionalBlock, stackBlocks } from './blocks';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, CELL_GAP, COLUMN_GAP, HEADING_HEIGHT, ITEM_SPACING } from './styles';

/** A titled list on page 1. The items that do not fit continue on page 2. */
export interface PageList {
  title: string;
  items: Block[];
  /** The indexes of `items`, those that most belong on page 1 first. By default that is their own order. */
  priorityOrder?: number[];
}

export interface ItemCell {
  /** In CSS pixels. One cell of an item has none, and takes the remaining width. */
  width?: number;
  /** The number of an event's band. */
  badge?: number;
  /** Precedes `text` in bold. */
  boldPrefix?: string;
  text?: string;
}

export function buildHeading(title: string): Block {
  return { ...markup`<h2 class="ruled">${title}</h2>`, height: HEADING_HEIGHT };
}

export function buildListItem(cells: readonly ItemCell[], itemWidth: number): Block {
  const remainingWidth = cells.reduce((remainder, { width }) => remainder - (width ? width + CELL_GAP : 0), itemWidth);
  const lineCounts = cells.map(({ width = remainingWidth, badge, boldPrefix = '', text = '' }) => {
    const boldText = (badge ? `(${badge}) ` : '') + boldPrefix;
    return estimateLineCount(boldText + text, BODY_FONT.size, width, boldText.length);
  });
  const paragraphs = cells.map(
    ({ width, badge, boldPrefix, text }) =>
      markup`<p style="flex:${width ? `0 0 ${width}px` : 1}">${badge && markup`<b class="badge">${badge}</b> `}${boldPrefix && markup`<b>${boldPrefix}</b>`}${text}</p>`,
  );
  return {
    ...markup`<div class="item">${paragraphs}</div>`,
    height: Math.max(...lineCounts) * BODY_FONT.lineHeight + ITEM_SPACING,
  };
}

/** Divides the items of `list` into the `visibleCount` of page 1 and the rest. Both keep their order. */
export function splitList(
  { items, priorityOrder = [...items.keys()] }: PageList,
  visibleCount: number,
): Record<'visibleItems' | 'remainingItems', Block[]> {
  const visibleIndexes = new Set(priorityOrder.slice(0, visibleCount));
  return {
    visibleItems: items.filter((_item, index) => visibleIndexes.has(index)),
    remainingItems: items.filter((_item, index) => !visibleIndexes.has(index)),
  };
}

type ListFactory = (context: ReportContext, width: number) => PageList;

/** Returns two lists for one line of the page. Each has half of its width, unless the other is empty. */
export function createListPair(
  context: ReportContext,
  createLeft: ListFactory,
  createRight: ListFactory,
): [PageList, PageList] {
  const createPair = (width: number): [PageList, PageList] => [createLeft(context, width), createRight(context, width)];
  const pair = createPair((context.page.width - COLUMN_GAP) / 2);
  return pair.every(list => list.items.length > 0) ? pair : createPair(context.page.width);
}

/** Sets the first `visibleCount` items of each list side by side, and counts the rest. An empty list is left out. */
export function buildColumns(columns: readonly [list: PageList, visibleCount: number][]): OptionalBlock {
  const blocks = columns.flatMap(([list, visibleCount]) => {
    const { visibleItems, remainingItems } = splitList(list, visibleCount);
    const overflow =
      remainingItems.length > 0 && buildSmallPrint(`${remainingItems.length} more, continued on page 2.`, Infinity);
    return (list.items.length > 0 && stackBlocks([buildHeading(list.title), ...visibleItems, overflow])) || [];
  });
  return (
    blocks.length > 0 && {
      ...markup`<div class="columns">${blocks}</div>`,
      height: Math.max(...blocks.map(block => block.height)),
    }
  );
}
