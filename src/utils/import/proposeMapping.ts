import type { Symptom } from '../logging/entry/types';
import { findItemByName } from '../record/catalogNames';
import { MEDICATION_NAMES } from '../treatment/medication/completeMedicationName';
import { parseCellNumber, toKeyword } from './cellText';
import {
  type ColumnRole,
  getColumnDrug,
  getColumnSymptomName,
  getHeaderName,
  HEADER_NAMES_BY_ROLE,
} from './columnRoles';
import { getSharedScale } from './headerScales';
import { ImportRefusedError } from './importLimits';
import { isDateCell } from './parseDateCell';
import { toSeverity } from './ratingScales';
import type { ImportLayout, ImportMapping, ImportTable } from './types';

const SAMPLE_SIZE = 30;

/** Words in the header of a column whose small numbers are not a symptom's severity. */
const OTHER_QUANTITY_PATTERN =
  /^#|%|\b(?:id|no|nr|row|index|day|week|month|year|total|sum|average|count|\d*mgs?|mcg|ml|kg|km|mmol|dose|taken|uses|tablets?|pills?|puffs?|drops?|cream|hours?|hrs|minutes|steps|exercise|naps|sleep|mood|energy|wellbeing|water|coffee|alcohol|calcium|crp|mmrc|fss|fvc|fev1)\b|^(?:severity|rating|score) ?\d/;
/** Words that make a symptom of such a quantity, as in `Low energy`. */
const SYMPTOM_QUALIFIER_PATTERN = /^(?:low|poor|no(?! of)) |problem|sweats|retention/;
const DRUG_PATTERN = new RegExp(
  ['pred', 'steroid', 'cortis', 'medrol', 'methason', ...MEDICATION_NAMES].join('|'),
  'i',
);

const HEADER_NAMES_BY_LAYOUT: Record<ImportLayout, Partial<Record<ColumnRole, readonly string[]>>> = {
  bearable: { ...HEADER_NAMES_BY_ROLE, symptom: ['detail'], category: ['category'] },
  flaredown: { date: ['date'], triggers: ['tags'] },
  spreadsheet: HEADER_NAMES_BY_ROLE,
};

function detectLayout(headerNames: string[]): ImportLayout {
  const hasHeaders = (...names: string[]): boolean => names.every(name => headerNames.includes(name));
  if (hasHeaders('id', 'localdate', 'updatedat')) {
    throw new ImportRefusedError(
      'This is one of Firn’s own CSV files. To move a Firn journal, restore a backup or an “Export everything” file in Backup & restore.',
    );
  }
  if (headerNames.indexOf('date') !== headerNames.lastIndexOf('date')) {
    throw new ImportRefusedError('This file has more than one Date column. Save each table as its own file.');
  }
  if (hasHeaders('category', 'rating amount', 'detail')) return 'bearable';
  return hasHeaders('tags', 'foods') ? 'flaredown' : 'spreadsheet';
}

function isTypicalOfColumn({ rows }: ImportTable, columnIndex: number, predicate: (cell: string) => boolean): boolean {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = row.cells[columnIndex]?.trim();
    if (cell && cells.push(cell) === SAMPLE_SIZE) break;
  }
  return cells.filter(predicate).length * 2 > cells.length;
}

/** Returns, by column index, the roles that the headers name. A column that holds dates needs no particular name. */
function findNamedRoles(table: ImportTable, headerNames: string[], layout: ImportLayout): Map<number, ColumnRole> {
  const roles = new Map<number, ColumnRole>();
  for (const [role, names] of Object.entries(HEADER_NAMES_BY_LAYOUT[layout]) as [ColumnRole, readonly string[]][]) {
    const namedIndexes = names.map(name => headerNames.indexOf(name)).filter(index => index >= 0 && !roles.has(index));
    const dateIndexes = role === 'date' ? [...namedIndexes, ...headerNames.keys()] : [];
    const columnIndex = dateIndexes.find(index => isTypicalOfColumn(table, index, isDateCell)) ?? namedIndexes[0];
    if (columnIndex !== undefined) roles.set(columnIndex, role);
  }
  if (headerNames.includes('am pm')) roles.set(headerNames.indexOf('am pm'), 'time');
  return roles;
}

function mayNameSymptom(header: string): boolean {
  const keyword = toKeyword(header).replaceAll('_', ' ');
  return (
    !DRUG_PATTERN.test(keyword) && (SYMPTOM_QUALIFIER_PATTERN.test(keyword) || !OTHER_QUANTITY_PATTERN.test(keyword))
  );
}

function isRatingCell(cell: string): boolean {
  return toSeverity(parseCellNumber(toKeyword(cell)) ?? -1, '0-10') !== null;
}

/** Returns the defaults of the preview. `symptoms` are the journal's. */
export function proposeMapping(table: ImportTable, symptoms: readonly Symptom[]): ImportMapping {
  const headerNames = table.headers.map(getHeaderName);
  const layout = detectLayout(headerNames);
  const namedRoles = findNamedRoles(table, headerNames, layout);
  const hasRowPerEntry = [...namedRoles.values()].includes('symptom');

  const columnRoles = table.headers.map((header, columnIndex): ColumnRole => {
    const namedRole = namedRoles.get(columnIndex);
    if (namedRole) return namedRole === 'severity' && !hasRowPerEntry ? 'ignored' : namedRole;
    // Flaredown's treatment cells are free text, so a bare number there may count tablets.
    const hasUnit = layout !== 'flaredown' || isTypicalOfColumn(table, columnIndex, cell => /mg$/i.test(cell));
    if (getColumnDrug(header).isKnownSteroid && hasUnit) return 'dose';
    if (hasRowPerEntry || header === '') return 'ignored';
    if (findItemByName(symptoms, getColumnSymptomName(header))) return 'rating';
    // In a Flaredown file, conditions and treatments look like symptoms, so the user must choose them.
    if (layout === 'flaredown' || !mayNameSymptom(header)) return 'ignored';
    return isTypicalOfColumn(table, columnIndex, isRatingCell) ? 'rating' : 'ignored';
  });

  const scale = layout === 'spreadsheet' ? (getSharedScale(table.headers, columnRoles) ?? '0-10') : '0-4';
  return { layout, scale, columnRoles, dateOrder: null };
}
