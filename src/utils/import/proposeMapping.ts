import type { Symptom } from '../entry/types';
import { findItemByName } from '../record/catalogNames';
import { parseCellNumber, toKeyword } from './cellText';
import {
  getColumnDrug,
  getColumnSymptomName,
  getHeaderName,
  HEADER_NAMES_BY_ROLE,
  type ColumnRole,
} from './columnRoles';
import { isDateCell } from './parseDateCell';
import { RATING_SCALE_IDS, toSeverity, type RatingScale } from './ratingScales';
import type { ImportLayout, ImportMapping, ImportTable } from './types';

const SAMPLE_SIZE = 30;

/** Words in the header of a column whose small numbers are not a symptom's severity. */
const NON_SYMPTOM_HEADER =
  /^#|%|\b(?:id|no|nr|row|index|day|week|month|year|total|sum|average|count|mg|mcg|ml|kg|mmol|dose|tablets?|pills?|puffs?|drops?|cream|hours?|hrs|minutes|steps|sleep|mood|energy|water|coffee|alcohol|calcium|mmrc|fss|fvc|fev1)\b/;

const HEADER_NAMES_BY_LAYOUT: Record<ImportLayout, Partial<Record<ColumnRole, readonly string[]>>> = {
  bearable: { ...HEADER_NAMES_BY_ROLE, symptom: ['detail'], category: ['category'] },
  flaredown: { date: ['date'], triggers: ['tags'] },
  spreadsheet: HEADER_NAMES_BY_ROLE,
};

function detectLayout(headerNames: string[]): ImportLayout {
  const hasHeaders = (...names: string[]): boolean => names.every(name => headerNames.includes(name));
  if (hasHeaders('category', 'rating amount', 'detail')) return 'bearable';
  return hasHeaders('tags', 'foods') ? 'flaredown' : 'spreadsheet';
}

/** Returns the scale that the headers state, as in `Severity (1-5)`, if they state only one. */
function detectHeaderScale(headers: string[]): RatingScale | undefined {
  const statedRanges = new Set(
    headers
      .join('\n')
      .replace(/ ?(?:[-–]|to) ?/g, '-')
      .match(/\d+-\d+/g),
  );
  return statedRanges.size === 1 ? RATING_SCALE_IDS.find(scale => statedRanges.has(scale)) : undefined;
}

function isTypicalOfColumn({ rows }: ImportTable, columnIndex: number, predicate: (cell: string) => boolean): boolean {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = row.cells[columnIndex]?.trim();
    if (cell && cells.push(cell) === SAMPLE_SIZE) break;
  }
  return cells.filter(predicate).length * 2 > cells.length;
}

/** Returns the defaults of the preview. `symptoms` are the journal's. */
export function proposeMapping(table: ImportTable, symptoms: readonly Symptom[]): ImportMapping {
  const headerNames = table.headers.map(getHeaderName);
  const layout = detectLayout(headerNames);
  const scale = layout === 'spreadsheet' ? (detectHeaderScale(table.headers) ?? '0-10') : '0-4';

  const namedRoles = new Map<number, ColumnRole>();
  for (const [role, names] of Object.entries(HEADER_NAMES_BY_LAYOUT[layout]) as [ColumnRole, readonly string[]][]) {
    let columnIndex = names.map(name => headerNames.indexOf(name)).find(index => index >= 0) ?? -1;
    if (role === 'date' && columnIndex < 0)
      columnIndex = headerNames.findIndex((_name, index) => isTypicalOfColumn(table, index, isDateCell));
    if (columnIndex >= 0 && !namedRoles.has(columnIndex)) namedRoles.set(columnIndex, role);
  }

  const hasRowPerEntry = [...namedRoles.values()].includes('symptom');
  const isRating = (cell: string): boolean => toSeverity(parseCellNumber(toKeyword(cell)) ?? -1, scale) !== null;

  function proposeRole(header: string, columnIndex: number): ColumnRole {
    const namedRole = namedRoles.get(columnIndex);
    if (namedRole) return namedRole === 'severity' && !hasRowPerEntry ? 'ignored' : namedRole;
    if (getColumnDrug(header).isKnownSteroid) return 'dose';
    if (hasRowPerEntry || header === '') return 'ignored';
    if (findItemByName(symptoms, getColumnSymptomName(header))) return 'rating';
    // In a Flaredown file, conditions and treatments look like symptoms, so the user must choose them.
    if (layout === 'flaredown' || NON_SYMPTOM_HEADER.test(toKeyword(header).replaceAll('_', ' '))) return 'ignored';
    return isTypicalOfColumn(table, columnIndex, isRating) ? 'rating' : 'ignored';
  }

  return { layout, scale, columnRoles: table.headers.map(proposeRole), dateOrder: null };
}
