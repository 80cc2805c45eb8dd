import type { LocalDate } from '../../date/types';
import type { TaskOptions } from '../../task/task';
import { normalizeName } from '../../text/names';
import { roundDose } from '../../treatment/dose/parseDose';
import { MAX_DOSE_MG } from '../../treatment/dose/types';
import { type CellResult, MAX_KEYWORD_LENGTH, memoizeParser, quoteCell, toKeyword } from '../cellText';
import type { RowTime } from '../date/createTimeReader';
import { assertCountWithinLimit } from '../importLimits';
import { parseSteroidName } from '../mapping/parseSteroidName';
import { type ImportMapping, NO_STEROID } from '../mapping/types';
import { mapInSlices } from '../timeSlices';
import type { RowContent } from './createRowReader';
import type { SkippedRows } from './SkippedRows';
import { readDoseMg } from './valueReaders';

const MAX_STEROID_NAME_COUNT = 20;

interface Amount {
  drug: string;
  doseMg: number;
}

/** A day's total. */
export interface ParsedDose extends Amount {
  lineNumber: number;
  localDate: LocalDate;
  sourceDate: LocalDate;
  /** The next row has no usable dose, so this one must not carry over. */
  isContinuationUnknown: boolean;
}

export interface DoseSummary {
  /** Oldest first. */
  doses: ParsedDose[];
  /** The column or row names that do not say which steroid they hold in mg, by keyword. */
  uncertainSteroidNames: Map<string, string>;
  /** The line of a day that has a row but no dose, in a file with doses. */
  blankDoseLineNumber: number | null;
}

interface DoseDay extends Pick<ParsedDose, 'lineNumber' | 'localDate' | 'sourceDate'> {
  amount: (Amount & { instant: number; isIntake: boolean }) | null;
  /** The lines that give an amount above 0. */
  lineNumbers: number[];
  hasUnreadableCell: boolean;
  hasConflict: boolean;
}

interface DoseCollector {
  addRow(lineNumber: number, rowTime: RowTime, doseCells: RowContent['doseCells']): void;
  summarizeDoses(task: TaskOptions): Promise<DoseSummary>;
}

/**
 * A 0 beside another amount is an unused column or row. Intakes of one drug add up. Totals that differ in size, time
 * or column could be a split dose or a correction, so they conflict.
 */
function addAmount(day: DoseDay, lineNumber: number, next: NonNullable<DoseDay['amount']>): void {
  const { amount } = day;
  if (!amount || (amount.doseMg === 0 && next.doseMg > 0)) day.amount = next;
  else if (next.doseMg === 0) return;
  else if (amount.drug !== next.drug || amount.isIntake !== next.isIntake) day.hasConflict = true;
  else if (next.isIntake) amount.doseMg = roundDose(amount.doseMg + next.doseMg);
  else {
    day.hasConflict ||=
      amount.doseMg !== next.doseMg || amount.instant !== next.instant || day.lineNumbers.at(-1) === lineNumber;
  }
  if (next.doseMg > 0 && day.lineNumbers.at(-1) !== lineNumber) day.lineNumbers.push(lineNumber);
}

function validateDay({ amount, hasConflict, hasUnreadableCell }: DoseDay): string | undefined {
  if (hasConflict) return 'The file gives more than one steroid dose for this day, so its total is unclear.';
  if (hasUnreadableCell) return 'Another steroid dose of this day cannot be read, so its total is unclear.';
  return amount && amount.doseMg > MAX_DOSE_MG ? `This day’s doses add up to more than ${MAX_DOSE_MG} mg.` : undefined;
}

/** Returns a collector that reduces the rows of a diary to at most one dose per day. */
export function createDoseCollector(mapping: ImportMapping, skippedRows: SkippedRows): DoseCollector {
  const daysByDate = new Map<LocalDate, DoseDay>();
  const uncertainSteroidNames = new Map<string, string>();
  const readCell = memoizeParser(readDoseMg);
  const parseName = memoizeParser(name => ({ key: toKeyword(name), steroid: parseSteroidName(name) }));
  let firstDrug: string | undefined;

  function readAmount({ name, cell, isIntake }: RowContent['doseCells'][number]): CellResult<Amount> | null {
    const { key, steroid } = parseName(name);
    if (isIntake && !steroid) return { error: `${quoteCell(name)} is not counted in mg, so its dose is unclear.` };
    // A row's bare number can be a count of tablets, or 1 for “taken”.
    let drug = !isIntake || steroid?.hasUnit || /mg\s*$/i.test(cell) ? steroid?.drug : null;
    if (!drug) {
      if (!uncertainSteroidNames.has(key))
        uncertainSteroidNames.set(key, normalizeName(name.slice(0, MAX_KEYWORD_LENGTH)));
      assertCountWithinLimit(
        uncertainSteroidNames.size,
        MAX_STEROID_NAME_COUNT,
        'steroids',
        'Check the columns below.',
      );
      // Until the user answers, the key stands in for the drug, so that the other questions can already be asked.
      drug = mapping.steroidDrugs.get(key) ?? key;
    }
    if (drug === NO_STEROID) return null;
    const { value: doseMg, error } = readCell(cell);
    return error === undefined ? { value: { drug, doseMg } } : { error };
  }

  return {
    addRow(lineNumber, { time: { localDate, instant }, sourceDate }, doseCells) {
      let day = daysByDate.get(localDate);
      if (!day) {
        day = {
          lineNumber,
          localDate,
          sourceDate,
          amount: null,
          lineNumbers: [],
          hasUnreadableCell: false,
          hasConflict: false,
        };
        daysByDate.set(localDate, day);
      }
      for (const doseCell of doseCells) {
        const result = readAmount(doseCell);
        if (result?.value) {
          if (!day.amount) Object.assign(day, { lineNumber, sourceDate });
          firstDrug ??= result.value.drug;
          addAmount(day, lineNumber, { ...result.value, instant, isIntake: doseCell.isIntake });
        } else {
          day.hasUnreadableCell ||= result !== null;
          skippedRows.addRow(lineNumber, result?.error ?? `${quoteCell(doseCell.name)} is not a steroid dose in mg.`);
        }
      }
    },

    async summarizeDoses(task) {
      const summary: DoseSummary = { doses: [], uncertainSteroidNames, blankDoseLineNumber: null };
      if (firstDrug === undefined) return summary;
      let drug = firstDrug;
      /** The amount of the previous row, or undefined if that is not known. */
      let previousMg: number | undefined;
      let hasExampleAfterDose = false;

      function resolveBlank({ lineNumber }: DoseDay): number | undefined {
        if (!summary.blankDoseLineNumber || (previousMg && !hasExampleAfterDose)) {
          summary.blankDoseLineNumber = lineNumber;
          hasExampleAfterDose = Boolean(previousMg);
        }
        // One stop covers a whole run of blank days.
        if (mapping.blankDoseMeaning === 'not-taken') return previousMg === 0 ? undefined : 0;
        return mapping.blankDoseMeaning === 'unchanged' ? previousMg || undefined : undefined;
      }

      function markUnknown(): void {
        const previousDose = summary.doses.at(-1);
        if (previousDose?.doseMg) previousDose.isContinuationUnknown = true;
        previousMg = undefined;
      }

      await mapInSlices([...daysByDate.keys()].sort(), task, date => {
        const day = daysByDate.get(date) as DoseDay;
        const error = validateDay(day);
        if (error) {
          for (const lineNumber of day.lineNumbers) skippedRows.addRow(lineNumber, error);
          return markUnknown();
        }
        const doseMg = day.amount ? day.amount.doseMg : resolveBlank(day);
        if (doseMg === undefined) return mapping.blankDoseMeaning === 'unknown' ? markUnknown() : undefined;
        drug = day.amount?.drug ?? drug;
        previousMg = doseMg;
        summary.doses.push({
          lineNumber: day.lineNumber,
          localDate: date,
          sourceDate: day.sourceDate,
          drug,
          doseMg,
          isContinuationUnknown: false,
        });
      });
      return summary;
    },
  };
}
