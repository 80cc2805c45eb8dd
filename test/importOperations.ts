import { analyzeImport } from '../src/api/import/analyzeImport';
import { listStoredMappings } from '../src/api/import/choiceRepository';
import { planImport } from '../src/api/import/planImport';
import { readImportFile } from '../src/api/import/readImportFile';
import { storeImport } from '../src/api/import/storeImport';
import { selectEntries } from '../src/api/logging/entry/entryRepository';
import { getLocalTime } from '../src/utils/date/recordTime';
import { listIgnoredColumns } from '../src/utils/import/mapping/columnRoles';
import { applyStoredMapping } from '../src/utils/import/mapping/storedMapping';
import { forEachEntryBatch } from '../src/utils/import/plan/forEachEntryBatch';
import { listQuestions } from '../src/utils/import/plan/importQuestions';
import { getSymptomMatch } from '../src/utils/import/plan/symptomMatches';
import { createTestContext } from './createTestContext';

export async function openContent(context, content, fileName = 'diary.csv') {
  context.documentPicker.enqueueDocument(fileName, content);
  return readImportFile(context, await context.documentPicker.pickDocument(), {});
}

/** `mapping` holds changes to the initial mapping, or is a function of it. `corrections` are matches by name. */
async function createRequest(
  context,
  content,
  { fileName = 'diary.csv', sheetIndex = 0, mapping = {}, corrections = {} },
) {
  const { table, proposedMapping } = (await openContent(context, content, fileName)).sheets[sheetIndex];
  const initialMapping = applyStoredMapping(table.headers, proposedMapping, await listStoredMappings(context.database));
  const finalMapping = typeof mapping === 'function' ? mapping(initialMapping) : { ...initialMapping, ...mapping };
  const analysis = await analyzeImport(context, table, finalMapping, {});
  return { fileName, proposedMapping, analysis, corrections: new Map(Object.entries(corrections)) };
}

export async function importContent(context, content, { task = {}, ...options } = {}) {
  return storeImport(context, await createRequest(context, content, options), task);
}

function formatEntry({ time, symptomName, severity, notes }) {
  return `${time.localDate} ${getLocalTime(time)} ${symptomName} ${severity} ${notes}`.trim();
}

export const listStoredEntries = ({ database }) => selectEntries(database, 'ORDER BY occurred_at, severity');

/** Returns the preview of `content` as lines of text, by default on a fresh install. */
export async function previewContent(content, { context = createTestContext(), ...options } = {}) {
  const { analysis, corrections } = await createRequest(context, content, options);
  const { table, mapping } = analysis.diary;
  const plan = await planImport(context.database, analysis, corrections, {});
  const plannedEntries = [];
  await forEachEntryBatch(analysis, plan, {}, batch => plannedEntries.push(...batch));
  const getSymptomName = fileSymptom =>
    analysis.symptoms.find(({ id }) => id === getSymptomMatch(fileSymptom, corrections).symptomId)?.name ??
    fileSymptom.name;
  return {
    plannedEntries,
    entries: plannedEntries.map(entry => formatEntry({ ...entry, symptomName: getSymptomName(entry.fileSymptom) })),
    doses: plan.doses.map(({ localDate, drug, doseMg }) => `${localDate} ${drug} ${doseMg}`),
    skippedRows: plan.summary.skippedGroups
      .flatMap(({ reason, lineNumbers }) => lineNumbers.map(lineNumber => `${lineNumber} ${reason}`))
      .sort((left, right) => parseInt(left) - parseInt(right)),
    questions: listQuestions(analysis, mapping, corrections).flatMap(({ title, isOpen }) => (isOpen ? title : [])),
    ignoredColumns: listIgnoredColumns(table, mapping),
  };
}
