import fs from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { systemClock } from '../dev/services/systemClock';
import { analyzeImport } from '../src/api/import/analyzeImport';
import { planImport } from '../src/api/import/planImport';
import { type ImportFile, type ImportSheet, readImportFile } from '../src/api/import/readImportFile';
import { createJournalContext, type JournalContext } from '../src/api/JournalContext';
import { getLocalTime } from '../src/utils/date/recordTime';
import { toKeyword } from '../src/utils/import/cellText';
import { DATE_ORDERS } from '../src/utils/import/date/dateFormats';
import { selectSymptomGroups } from '../src/utils/import/diary/surveyTable';
import { listIgnoredColumns } from '../src/utils/import/mapping/columnRoles';
import { resolveAmbiguousColumns } from '../src/utils/import/mapping/proposeMapping';
import { RATING_SCALE_IDS } from '../src/utils/import/mapping/ratingScales';
import { BLANK_DOSE_MEANINGS, NO_STEROID } from '../src/utils/import/mapping/types';
import { forEachEntryBatch, type PlannedEntry } from '../src/utils/import/plan/forEachEntryBatch';
import { type ImportQuestion, listQuestions } from '../src/utils/import/plan/importQuestions';
import type { ImportAnalysis } from '../src/utils/import/plan/types';
import { STEROID_DRUGS } from '../src/utils/treatment/dose/steroidDrugs';
import { createTestServices } from '../test/platform/createTestServices';

const STRING = { type: 'string' } as const;
const OPTIONS = {
  sheet: STRING,
  scale: STRING,
  'text-column': STRING,
  'date-order': STRING,
  symptoms: STRING,
  steroid: STRING,
  'blank-dose': STRING,
};
const STEROID_CHOICES = [...STEROID_DRUGS, NO_STEROID];

/** The option that answers each question. A fresh install has no earlier import, so it never asks about a rename. */
const ANSWER_OPTIONS: Record<ImportQuestion['kind'], string> = {
  'ambiguous-columns': '--text-column names|notes',
  'date-order': `--date-order ${DATE_ORDERS.join('|')}`,
  'symptom-rows': '--symptoms NAME,NAME',
  steroid: `--steroid ${STEROID_CHOICES.join('|')}`,
  'blank-dose': `--blank-dose ${BLANK_DOSE_MEANINGS.join('|')}`,
  rename: '',
};

type Options = Partial<Record<keyof typeof OPTIONS, string>>;

function parseChoice<Choice extends string>(
  options: Options,
  name: keyof Options,
  choices: readonly Choice[],
): Choice | null {
  const value = options[name];
  const choice = choices.find(candidate => candidate === value);
  if (value !== undefined && !choice)
    throw new Error(`--${name} must be one of ${choices.join(', ')}, received "${value}"`);
  return choice ?? null;
}

function selectSheet({ sheets }: ImportFile, options: Options): ImportSheet {
  const names = sheets.map(sheet => sheet.name);
  const name = parseChoice(options, 'sheet', names);
  if (name === null && sheets.length > 1) throw new Error(`Choose a sheet. (--sheet ${names.join('|')})`);
  return sheets.find(sheet => sheet.name === name) ?? sheets[0];
}

/** Reads `sheet` with the answers in `options`. Throws an Error that lists any question left open. */
async function analyzeSheet(
  context: JournalContext,
  { table, proposedMapping }: ImportSheet,
  options: Options,
): Promise<ImportAnalysis> {
  const textColumn = parseChoice(options, 'text-column', ['names', 'notes']);
  const drug = parseChoice(options, 'steroid', STEROID_CHOICES);
  let mapping = {
    ...(textColumn ? resolveAmbiguousColumns(proposedMapping, textColumn === 'names') : proposedMapping),
    scale: parseChoice(options, 'scale', RATING_SCALE_IDS) ?? proposedMapping.scale,
    dateOrder: parseChoice(options, 'date-order', DATE_ORDERS),
    blankDoseMeaning: parseChoice(options, 'blank-dose', BLANK_DOSE_MEANINGS),
  };
  let analysis = await analyzeImport(context, table, mapping, {});
  if (drug || options.symptoms) {
    const { uncertainSteroidNames, rowGroups } = analysis.diary;
    if (drug)
      mapping = { ...mapping, steroidDrugs: new Map([...uncertainSteroidNames.keys()].map(key => [key, drug])) };
    if (options.symptoms)
      mapping = selectSymptomGroups(mapping, rowGroups ?? [], options.symptoms.split(',').map(toKeyword));
    analysis = await analyzeImport(context, table, mapping, {});
  }
  const messages = listQuestions(analysis, mapping, new Map())
    .filter(question => question.isOpen)
    .map(question => {
      const details =
        question.kind === 'symptom-rows'
          ? question.rowGroups.map(({ label }) => label).join(', ')
          : question.description;
      return `${question.title} ${details} (${ANSWER_OPTIONS[question.kind]})`;
    });
  if (messages.length > 0) throw new Error(messages.join('\n'));
  return analysis;
}

async function createPreview(context: JournalContext, path: string, options: Options): Promise<object> {
  const pickedDocument = {
    name: basename(path),
    sizeBytes: (await fs.stat(path)).size,
    copyToPath: (targetPath: string) => fs.copyFile(path, targetPath),
  };
  const file = await readImportFile(context, pickedDocument, {});
  const sheet = selectSheet(file, options);
  const analysis = await analyzeSheet(context, sheet, options);
  const plan = await planImport(context.database, analysis, new Map(), {});
  const entries: PlannedEntry[] = [];
  await forEachEntryBatch(analysis, plan, {}, batch => entries.push(...batch));
  const namesById = new Map<string | null, string>(analysis.symptoms.map(({ id, name }) => [id, name]));
  return {
    entries: entries.map(({ time, fileSymptom, severity, sleepQuality, notes }) => ({
      localDate: time.localDate,
      localTime: getLocalTime(time),
      symptomName: namesById.get(fileSymptom.proposedMatch.symptomId) ?? fileSymptom.name,
      severity,
      notes,
      sleepQuality: sleepQuality ?? undefined,
    })),
    doses: plan.doses.map(({ localDate, drug, doseMg }) => ({ localDate, drug, doseMg })),
    skippedRows: plan.summary.skippedGroups
      .flatMap(({ reason, lineNumbers }) => lineNumbers.map(lineNumber => ({ lineNumber, reason })))
      .sort((left, right) => left.lineNumber - right.lineNumber),
    ignoredColumns: listIgnoredColumns(sheet.table, analysis.diary.mapping),
    ignoredSheets: [...file.sheets, ...file.refusedSheets].filter(other => other !== sheet).map(({ name }) => name),
  };
}

/** Prints the import preview of a file on a fresh install. */
async function printPreview(): Promise<void> {
  const {
    values: options,
    positionals: [path],
  } = parseArgs({ allowPositionals: true, options: OPTIONS });
  if (!path) {
    throw new Error(
      `Usage: npm run -s import:preview -- FILE ${Object.keys(OPTIONS)
        .map(name => `[--${name} VALUE]`)
        .join(' ')}`,
    );
  }
  const context = createJournalContext({ ...createTestServices(), clock: systemClock });
  try {
    // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
    console.log(
      JSON.stringify(await createPreview(context, resolve(process.env.INIT_CWD ?? '.', path), options), null, 2),
    );
  } finally {
    await context.database.close();
    await fs.rm(context.rootDirectory, { recursive: true });
  }
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
