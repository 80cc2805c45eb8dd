import { addDays } from '../../date/localDate';
import { getToday } from '../../date/recordTime';
import type { Clock, LocalDate } from '../../date/types';
import { createConfirmation, createStop, getDefaultDoseTime } from '../dose/createDose';
import { confirmDoseUntil, upsertDoses } from '../dose/doseChanges';
import type { DoseUpdate } from '../dose/doseQuestions';
import { findRegularDose, getLastConfirmedDate, listRecordedDays } from '../dose/effectiveDoses';
import { isStopped } from '../dose/regimen';
import type { RegimenPeriod, SteroidDose, SteroidRecords } from '../dose/types';
import { listConflictingDoses, recordPeriod } from './recordPeriod';

export type PeriodEndAnswer = 'stopped' | 'not-sure';

/** Each resolves to null or false if the user cancels. */
export interface EarlierDosesQuestions {
  confirmReplacement(conflictingDoses: readonly SteroidDose[]): Promise<boolean>;
  /** Asks what followed `periods`, after each of which no row and no record gives a dose. */
  askAboutPeriodEnds(periods: readonly RegimenPeriod[]): Promise<PeriodEndAnswer | null>;
  /** Asks whether the dose of `period`, which ends yesterday, continues. */
  askIfStillTaken(period: RegimenPeriod): Promise<boolean | null>;
}

/** The first day after `period` that takes its dose although the user did not include it. */
interface PeriodEnd {
  period: RegimenPeriod;
  nextDate: LocalDate;
  lastDose: SteroidDose;
}

function findPeriodEnd({ doses }: SteroidRecords, period: RegimenPeriod): PeriodEnd[] {
  let nextDate = addDays(period.endDate, 1);
  for (const day of listRecordedDays(doses)) {
    if (day.localDate !== nextDate) continue;
    if (day.regularDose) return [];
    nextDate = addDays(nextDate, 1);
  }
  const lastDose = findRegularDose(doses, period.endDate);
  if (!lastDose) return [];
  const confirmedDate = getLastConfirmedDate(lastDose);
  return confirmedDate >= period.startDate && confirmedDate < nextDate ? [{ period, nextDate, lastDose }] : [];
}

/** Returns the record that resumes what `before` said of the day after a period: a confirmed dose or a stop. */
function createResumption(before: SteroidRecords, { period, nextDate }: PeriodEnd, clock: Clock): SteroidDose | null {
  const dose = findRegularDose(before.doses, period.endDate);
  if (!dose) return null;
  const confirmedDate = getLastConfirmedDate(dose);
  const isStillStopped = isStopped(dose) && !dose.isContinuationUnknown && nextDate < getToday(clock);
  if (confirmedDate < nextDate && !isStillStopped) return null;
  const resumption = createConfirmation(dose, getDefaultDoseTime(nextDate, clock));
  return {
    ...confirmDoseUntil(resumption, confirmedDate, confirmedDate < nextDate ? [] : before.steps),
    confirmedFromPrevious: false,
    isContinuationUnknown: dose.isContinuationUnknown,
  };
}

/** Asks what followed each of `ends`, and returns the records that say so. Resolves to null if the user cancels. */
async function askForEndDoses(
  ends: readonly PeriodEnd[],
  questions: EarlierDosesQuestions,
  clock: Clock,
): Promise<SteroidDose[] | null> {
  const today = getToday(clock);
  const pastEnds = ends.filter(end => end.nextDate < today);
  const currentEnd = ends.find(end => end.nextDate === today && !isStopped(end.lastDose));
  const answer = pastEnds.length > 0 ? await questions.askAboutPeriodEnds(pastEnds.map(end => end.period)) : 'stopped';
  const isStillTaken = answer && currentEnd ? await questions.askIfStillTaken(currentEnd.period) : true;
  if (answer === null || isStillTaken === null) return null;

  const listStop = ({ period, nextDate, lastDose }: PeriodEnd): SteroidDose[] =>
    isStopped(lastDose) ? [] : [createStop(period.drug, nextDate, clock)];
  return [
    ...pastEnds.flatMap(end =>
      answer === 'stopped' ? listStop(end) : { ...end.lastDose, isContinuationUnknown: true },
    ),
    ...(currentEnd && !isStillTaken ? listStop(currentEnd) : []),
  ];
}

/**
 * Records `periods`, which are ordered and do not overlap. No dose carries over beyond a past period unless the user
 * says that they still take it. Resolves to null if the user cancels a question.
 */
export async function addEarlierDoses(
  before: SteroidRecords,
  periods: readonly RegimenPeriod[],
  questions: EarlierDosesQuestions,
  clock: Clock,
): Promise<DoseUpdate | null> {
  const conflictingDoses = periods.flatMap(period => listConflictingDoses(before, period));
  if (conflictingDoses.length > 0 && !(await questions.confirmReplacement(conflictingDoses))) return null;

  const records = periods.reduce((result, period) => recordPeriod(result, period, clock), before);
  const resumptions: SteroidDose[] = [];
  const openEnds: PeriodEnd[] = [];
  const endsByDate = new Map(periods.flatMap(period => findPeriodEnd(records, period)).map(end => [end.nextDate, end]));
  for (const end of endsByDate.values()) {
    const resumption = createResumption(before, end, clock);
    if (!resumption) openEnds.push(end);
    else if (!(isStopped(resumption) && isStopped(end.lastDose))) resumptions.push(resumption);
  }
  const endDoses = await askForEndDoses(openEnds, questions, clock);
  return endDoses && { records: upsertDoses(records, [...resumptions, ...endDoses]) };
}
