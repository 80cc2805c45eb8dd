import { getCurrentRecordTime, resolveRecordTime } from '../../date/recordTime';
import type { Clock, RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import { createDose } from './createDose';
import { acknowledgePlan, orderAfterDayRecord, removeDose, upsertDoses } from './doseChanges';
import type { DoseCommandContext, DoseFollowUp, DoseUpdate } from './doseQuestions';
import { chooseDayDose, recordDose } from './recordDose';
import { createRegimen } from './regimen';
import { getSteroidDay } from './steroidDay';
import { getSlotAnswerId, type SteroidSlot } from './steroidSlots';
import type { SlotAnswer, SteroidDose, SteroidRecords } from './types';

/** Removes the tick of `slot`. If that record also stated a new dose, the dose stays. */
function clearTick(records: SteroidRecords, { answerId }: SteroidSlot): SteroidRecords {
  const newDose = records.doses.find(dose => dose.id === answerId && !dose.confirmedFromPrevious);
  return upsertDoses(removeDose(records, answerId), newDose ? [{ ...newDose, id: createId(), slot: null }] : []);
}

/**
 * Removes the skip of `slot`. That raises the day's total, which the other answers of that day then
 * state. If another slot stays skipped, the total is asked for. Resolves to null if the user cancels.
 */
async function clearSkip(
  records: SteroidRecords,
  slot: SteroidSlot,
  { questions }: DoseCommandContext,
): Promise<SteroidRecords | null> {
  const { date } = slot;
  const clearedRecords = removeDose(records, slot.answerId);
  const reducedDoses = clearedRecords.doses.filter(
    dose =>
      dose.time.localDate === date &&
      dose.isSingleDay &&
      (dose.confirmedFromPrevious || dose.slot?.status === 'skipped'),
  );
  if (reducedDoses.length === 0) return clearedRecords;

  const remainingDoses = clearedRecords.doses.filter(dose => !reducedDoses.includes(dose));
  const { due, record, isPlanUnanswered } = getSteroidDay({ ...records, doses: remainingDoses }, date);
  const regularRegimen = due ?? createRegimen(slot.drug, slot.doseMg, null);
  const hasOtherSkip = reducedDoses.some(dose => dose.slot?.status === 'skipped');
  const totalMg = hasOtherSkip ? await questions.askDayTotal(regularRegimen, date) : regularRegimen.doseMg;
  if (totalMg === null) return null;
  // A planned amount that the user has not chosen must not become the regular dose.
  const isSingleDay = hasOtherSkip || !due || (record?.isSingleDay ?? isPlanUnanswered);
  const regimen = isSingleDay ? createRegimen(regularRegimen.drug, totalMg, null) : regularRegimen;
  return upsertDoses(
    clearedRecords,
    reducedDoses.map(dose => acknowledgePlan({ ...dose, ...regimen, isSingleDay }, records.steps)),
  );
}

/** A slot of an earlier day, such as last night's after midnight, is answered at its own time. */
function getAnswerTime({ doses }: SteroidRecords, slot: SteroidSlot, clock: Clock): RecordTime {
  const now = getCurrentRecordTime(clock);
  const time = now.localDate === slot.date ? now : resolveRecordTime(slot.date, slot.time, clock);
  return orderAfterDayRecord(time, doses, Infinity);
}

/** Returns the day's dose once `slot` has `status`. The app does not know how a dose is divided, so a part is asked for. */
async function chooseSlotDose(
  records: SteroidRecords,
  slot: SteroidSlot,
  status: SlotAnswer['status'],
  context: DoseCommandContext,
): Promise<SteroidDose | DoseFollowUp | null> {
  const time = getAnswerTime(records, slot, context.clock);
  if (status === 'taken') return chooseDayDose(records, time, context);

  const skippedCount = getSteroidDay(records, slot.date).slots.filter(other => other.status === 'skipped').length;
  const isDaySkipped = skippedCount === records.times.length - 1;
  const regularRegimen = createRegimen(slot.drug, slot.doseMg, null);
  const totalMg = isDaySkipped ? 0 : await context.questions.askDayTotal(regularRegimen, slot.date);
  return totalMg === null ? null : { ...createDose({ ...regularRegimen, doseMg: totalMg }, time), isSingleDay: true };
}

/** Ticks or skips the slot at `date` and `time`, or clears its answer if `status` is null. A tick also confirms the dose. */
export async function answerSlot(
  records: SteroidRecords,
  { date, time }: Pick<SteroidSlot, 'date' | 'time'>,
  status: SlotAnswer['status'] | null,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const slot = getSteroidDay(records, date).slots.find(candidate => candidate.time === time);
  if (!slot || slot.status === (status ?? 'due')) return null;
  const clearedRecords = slot.status === 'skipped' ? await clearSkip(records, slot, context) : clearTick(records, slot);
  if (!clearedRecords) return null;
  if (status === null) return { records: clearedRecords };

  const choice = await chooseSlotDose(clearedRecords, slot, status, context);
  if (!choice) return null;
  if ('kind' in choice) {
    return { records, followUp: choice.kind === 'other-dose' ? { ...choice, slotTime: time } : choice };
  }
  // A day of 0 mg has no slot, so a tick that the user resolves to 0 mg only states the dose.
  if (status === 'taken' && choice.doseMg === 0) return recordDose(clearedRecords, choice, context);
  return recordDose(clearedRecords, { ...choice, id: getSlotAnswerId(date, time), slot: { time, status } }, context);
}

/** Ticks `slot` as a part of "All taken", which leaves an answered slot and a dose that may have ended. */
export async function tickCurrentSlot(
  records: SteroidRecords,
  slot: Pick<SteroidSlot, 'date' | 'time'>,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const { isStale, slots } = getSteroidDay(records, slot.date);
  const isDue = slots.some(({ time, status }) => time === slot.time && status === 'due');
  return isDue && !isStale ? answerSlot(records, slot, 'taken', context) : null;
}
