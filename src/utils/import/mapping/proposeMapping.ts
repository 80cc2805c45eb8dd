import type { Symptom } from '../../logging/entry/types';
import type { TaskOptions } from '../../task/task';
import { ImportRefusedError } from '../importLimits';
import type { ImportTable } from '../table/types';
import { mapInSlices } from '../timeSlices';
import { assignColumnRole, type ColumnRole } from './columnRoles';
import { createSymptomFinder } from './createSymptomFinder';
import { findNamedColumn, findNameValueColumns } from './findNameValueColumns';
import { HEADER_NAMES } from './headerNames';
import { getSharedScale } from './headerScales';
import { type ColumnProfile, isTypical, profileColumn } from './profileColumn';
import type { RatingScale } from './ratingScales';
import type { ImportLayout, ImportMapping } from './types';

interface LayoutDefinition {
  label: string;
  scale: RatingScale;
  /** The header names that identify the layout. */
  signature: readonly string[];
  headerNames: Partial<Record<ColumnRole, readonly string[]>>;
}

const { time, organs, triggers, notes } = HEADER_NAMES;

/** In order of detection. */
export const IMPORT_LAYOUTS: Record<ImportLayout, LayoutDefinition> = {
  bearable: {
    label: 'Bearable export',
    scale: '0-4',
    signature: ['category', 'rating amount', 'detail'],
    headerNames: { time, notes, symptom: ['detail'], severity: ['rating amount'], category: ['category'] },
  },
  visible: {
    label: 'Visible export',
    scale: '0-3',
    signature: ['tracker name', 'tracker category', 'observation value'],
    headerNames: { symptom: ['tracker name'], severity: ['observation value'], category: ['tracker category'] },
  },
  flaredown: { label: 'Flaredown export', scale: '0-4', signature: ['tags', 'foods'], headerNames: { triggers } },
  spreadsheet: { label: 'Spreadsheet', scale: '0-10', signature: [], headerNames: { time, organs, triggers, notes } },
};

function detectLayout(headerNames: string[]): ImportLayout {
  const hasHeaders = (names: readonly string[]): boolean => names.every(name => headerNames.includes(name));
  if (hasHeaders(['id', 'localdate', 'updatedat'])) {
    throw new ImportRefusedError(
      'This is one of Firn’s own CSV files. To move a Firn journal, restore a backup or an “Export everything” file in Backup & restore.',
    );
  }
  if (['date', 'datum'].some(name => headerNames.indexOf(name) !== headerNames.lastIndexOf(name))) {
    throw new ImportRefusedError('This file has more than one Date column. Save each table as its own file.');
  }
  const layouts = Object.keys(IMPORT_LAYOUTS) as ImportLayout[];
  return layouts.find(layout => hasHeaders(IMPORT_LAYOUTS[layout].signature)) ?? 'spreadsheet';
}

/** Returns, by column index, the roles that the headers name. A column that holds dates needs no particular name. */
function findNamedRoles(columns: readonly ColumnProfile[], layout: ImportLayout): Map<number, ColumnRole> {
  const roles = new Map<number, ColumnRole>();
  const setRole = (column: ColumnProfile | undefined, role: ColumnRole): unknown =>
    column && !roles.has(column.index) && roles.set(column.index, role);
  const dateColumns = columns.filter(({ content }) => content === 'date');
  setRole(
    findNamedColumn(dateColumns, HEADER_NAMES.date) ?? dateColumns[0] ?? findNamedColumn(columns, HEADER_NAMES.date),
    'date',
  );
  for (const [role, names] of Object.entries(IMPORT_LAYOUTS[layout].headerNames)) {
    // Every column of notes is kept, whereas a second column of another role would contradict the first.
    const namedColumns =
      role === 'notes' ? columns.filter(({ name }) => names.includes(name)) : [findNamedColumn(columns, names)];
    for (const column of namedColumns) setRole(column, role as ColumnRole);
  }
  setRole(findNamedColumn(columns, ['am pm']), 'time');
  return roles;
}

function proposeOtherRole(
  { name, subject, content, samples }: ColumnProfile,
  layout: ImportLayout,
  hasRowPerEntry: boolean,
): ColumnRole {
  if (subject === 'steroid') {
    // Flaredown's treatment cells are free text, so a bare number there may count tablets.
    const hasAmounts =
      layout === 'flaredown'
        ? isTypical(samples, cell => /mg$/i.test(cell))
        : /\d/.test(samples.join().normalize('NFKC'));
    return hasAmounts ? 'dose' : 'ignored';
  }
  if (hasRowPerEntry || HEADER_NAMES.severity.includes(name)) return 'ignored';
  if (HEADER_NAMES.symptom.includes(name)) return content === 'text' ? 'notes' : 'ignored';
  if (subject === 'symptom') return 'rating';
  // In a Flaredown file, conditions and treatments look like symptoms, so the user must choose them.
  return layout !== 'flaredown' && subject === 'unknown' && content === 'rating' ? 'rating' : 'ignored';
}

/** Returns the defaults of the preview. `symptoms` are the journal's. */
export async function proposeMapping(
  { headers, columnSamples, rowSamples }: ImportTable,
  symptoms: readonly Symptom[],
  task: TaskOptions = {},
): Promise<ImportMapping> {
  const findSymptom = createSymptomFinder(symptoms);
  const columns = await mapInSlices(headers, task, (header, index) =>
    profileColumn(index, header, columnSamples[index] ?? [], findSymptom),
  );
  const layout = detectLayout(columns.map(({ name }) => name));
  const roles = findNamedRoles(columns, layout);
  const otherColumns = columns.filter(({ index }) => !roles.has(index));
  const nameValue = layout === 'spreadsheet' ? findNameValueColumns(otherColumns, rowSamples, findSymptom) : null;
  if (nameValue?.isCertain) {
    roles.set(nameValue.columns.nameIndex, 'symptom').set(nameValue.columns.valueIndex, 'severity');
    if (nameValue.categoryIndex !== undefined) roles.set(nameValue.categoryIndex, 'category');
  }
  const hasRowPerEntry = [...roles.values()].includes('symptom');
  const columnRoles = columns.map(
    column => roles.get(column.index) ?? proposeOtherRole(column, layout, hasRowPerEntry),
  );
  return {
    layout,
    columnRoles,
    scale: getSharedScale(headers, columnRoles) ?? IMPORT_LAYOUTS[layout].scale,
    ambiguousColumns: nameValue && !nameValue.isCertain ? { ...nameValue.columns, hasNames: null } : null,
    dateOrder: null,
    blankDoseMeaning: null,
    steroidDrugs: new Map(),
    symptomGroups: new Map(),
  };
}

/** Returns `mapping` with the answer to whether its `ambiguousColumns` hold names and values. */
export function resolveAmbiguousColumns(mapping: ImportMapping, hasNames: boolean): ImportMapping {
  const { ambiguousColumns, columnRoles } = mapping;
  if (!ambiguousColumns) return mapping;
  const roles = assignColumnRole(columnRoles, ambiguousColumns.nameIndex, hasNames ? 'symptom' : 'notes');
  for (const index of ambiguousColumns.otherRatingIndexes) roles[index] = hasNames ? 'ignored' : 'rating';
  return {
    ...mapping,
    ambiguousColumns: { ...ambiguousColumns, hasNames },
    columnRoles: assignColumnRole(roles, ambiguousColumns.valueIndex, hasNames ? 'severity' : 'rating'),
  };
}
