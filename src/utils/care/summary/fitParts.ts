import { type Block, sumHeights } from '../../export/template/blocks';
import type { SummaryPart, SummaryRow, SummarySection } from './types';

/** More items than a page holds. It bounds the work for a journal of any size. */
const MAX_ITEM_COUNT = 60;

/** Each pass shortens the parts up to `maxPriority`, down to `minCount` items. */
const PASSES = [
  { maxPriority: 0, minCount: 2 },
  { maxPriority: 1, minCount: 2 },
  { maxPriority: 0, minCount: 0 },
  { maxPriority: 1, minCount: 1 },
  { maxPriority: 2, minCount: 1 },
  { maxPriority: 2, minCount: 0 },
];

interface PartLayout {
  section: SummarySection;
  part: SummaryPart;
  visibleCount: number;
  blocks: Block[];
}

/** Returns the rows of each section, after shortening the tallest part of each pass until all fit in `maxHeight`. */
export function fitParts(
  sections: readonly SummarySection[],
  buildRow: (section: SummarySection, row: SummaryRow) => Block,
  maxHeight: number,
): { title: SummarySection['title']; blocks: Block[] }[] {
  function layOutPart(section: SummarySection, part: SummaryPart, visibleCount: number): PartLayout {
    return { section, part, visibleCount, blocks: part.listRows(visibleCount).map(row => buildRow(section, row)) };
  }

  const layouts = sections.flatMap(section =>
    section.parts.map(part => layOutPart(section, part, Math.min(part.itemCount, MAX_ITEM_COUNT))),
  );
  for (const { maxPriority, minCount } of PASSES) {
    while (sumHeights(layouts.flatMap(layout => layout.blocks)) > maxHeight) {
      const [tallest] = layouts
        .filter(({ part, visibleCount }) => part.priority <= maxPriority && visibleCount > minCount)
        .sort((left, right) => sumHeights(right.blocks) - sumHeights(left.blocks));
      if (!tallest) break;
      layouts[layouts.indexOf(tallest)] = layOutPart(tallest.section, tallest.part, tallest.visibleCount - 1);
    }
  }
  return sections.map(section => ({
    title: section.title,
    blocks: layouts.flatMap(layout => (layout.section === section ? layout.blocks : [])),
  }));
}
