import { type Content, type Markup, markup } from './markup';

export const DATE_COLUMN_WIDTH = 78;

const NO_VALUE = '–';
const MAX_SINGLE_PAGE_ROW_COUNT = 13;
const ROW_TAGS = ['<tr>', '<div class="item">', '<g '];

export interface TableColumn<Row> {
  header: string;
  /** In CSS pixels. Columns without one share the remaining width. */
  width?: number;
  isRightAligned?: boolean;
  getCell(row: Row): Content;
}

function getCellStyle({ width, isRightAligned }: TableColumn<never>): string {
  return (width ? `flex:0 0 ${width}px;` : '') + (isRightAligned ? 'text-align:right' : '');
}

/**
 * Returns null if there are no `rows`. An empty cell has a dash, and a column of empty cells is left out. A note is a
 * line of small print across its row.
 */
export function buildTable<Row>(
  columns: readonly TableColumn<Row>[],
  rows: readonly Row[],
  getNote?: (row: Row) => string | false,
): Markup | null {
  if (rows.length === 0) return null;
  const filledColumns = columns
    .map(column => ({ ...column, style: getCellStyle(column), cells: rows.map(row => markup`${column.getCell(row)}`) }))
    .filter(({ cells }) => cells.some(cell => cell.html !== ''));
  const headers = filledColumns.map(({ header, style }) => markup`<th style="${style}">${header}</th>`);
  const bodyRows = rows.map((row, index) => {
    const cells = filledColumns.map(
      ({ style, cells }) => markup`<td style="${style}">${cells[index]?.html ? cells[index] : NO_VALUE}</td>`,
    );
    const note = getNote?.(row);
    return markup`<tr>${cells}${note && markup`<td class="row-note"><small>${note}</small></td>`}</tr>`;
  });
  return markup`<table><thead><tr>${headers}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** Keeps `content` on one page if it has few table, list and chart rows. Moving a long table to the next page would leave most of this one blank. */
export function avoidPageBreakIfShort(content: Markup): Markup {
  // One search per tag, because an interpreted regular expression is slow on a chart's long paths.
  const rowCount = ROW_TAGS.reduce((count, tag) => count + content.html.split(tag).length - 1, 0);
  return rowCount <= MAX_SINGLE_PAGE_ROW_COUNT ? markup`<div class="unbroken">${content}</div>` : content;
}
