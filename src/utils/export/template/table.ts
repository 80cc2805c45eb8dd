import { type Content, type Markup, markup } from './markup';

export const NO_VALUE = '–';
export const DATE_COLUMN_WIDTH = 78;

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

/** Returns null if there are no `rows`. */
export function buildTable<Row>(columns: readonly TableColumn<Row>[], rows: readonly Row[]): Markup | null {
  if (rows.length === 0) return null;
  const styles = columns.map(getCellStyle);
  const headers = columns.map(({ header }, index) => markup`<th style="${styles[index]}">${header}</th>`);
  const bodyRows = rows.map(
    row =>
      markup`<tr>${columns.map(({ getCell }, index) => markup`<td style="${styles[index]}">${getCell(row)}</td>`)}</tr>`,
  );
  return markup`<table><thead><tr>${headers}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}
