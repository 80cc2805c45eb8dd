import type { LocalDate, RecordTime } from '../../date/types';
import { askAboutGap, askForStop } from '../doseReview/answerSpan';
import { getPlannedRegimen } from '../taper/plannedDoses';
import { createConfirmation, createDose } from './createDose';
import { acknowledgePlan, orderAfterDayRecord, upsertDoses } from './doseChanges';
import type { DoseCommandContext, DoseFollowUp, DoseUpdate } from './doseQuestions';
import { findDayRecord, findRegularDose, getLastConfirmedDate } from './effectiveDoses';
import { isContinuation } from './regimen';
import { getSteroidDay, isStepUnanswered } from './steroidDay';
import type { SteroidDose, SteroidRecords } from './types';

/** A record inside the confirmed days of an equal dose takes those days over, so it must confirm them too. */
function inheritConfirmedDays(dose: SteroidDose, { doses }: SteroidRecords): SteroidDose {
  const previousDose = findRegularDose(doses, dose.time.localDate);
  if (dose.isSingleDay || !previousDose || !isContinuation(previousDose, dose)) return dose;
  const { confirmedUntilDate, isContinuationUnknown } = previousDose;
  const isCovered = getLastConfirmedDate(previousDose) >= getLastConfirmedDate(dose);
  return isCovered ? { ...dose, confirmedUntilDate, isContinuationUnknown } : dose;
}

/** Adds `newDose`. If it is the first record of its day and follows unconfirmed days, it asks about those. */
export async function recordDose(
  records: SteroidRecords,
  newDose: SteroidDose,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const time = orderAfterDayRecord(newDose.time, records.doses);
  const dose = acknowledgePlan(inheritConfirmedDays({ ...newDose, time }, records), records.steps);
  const updatedRecords = upsertDoses(records, [dose]);
  if (findDayRecord(records.doses, time.localDate)) return { records: updatedRecords, dose };
  const update = await askAboutGap(updatedRecords, time.localDate, context);
  return update && { ...update, dose };
}

/**
 * Returns the record that states the dose of the day of `time`, or the form that must supply it. It asks which dose was
 * taken if the plan has an unanswered step. Resolves to null if the user cancels.
 */
export async function chooseDayDose(
  records: SteroidRecords,
  time: RecordTime,
  { questions }: DoseCommandContext,
): Promise<SteroidDose | DoseFollowUp | null> {
  const date = time.localDate;
  const { record, regularDose, carried, step: currentStep, endedStep } = getSteroidDay(records, date);
  if (record?.isSingleDay) return { ...createConfirmation(record, time), isSingleDay: true };

  const otherDose: DoseFollowUp = { kind: 'other-dose', time };
  const confirmation = regularDose ? createConfirmation(regularDose, time) : otherDose;
  const step = currentStep ?? endedStep;
  if (!step || !isStepUnanswered(step, regularDose, date)) return confirmation;

  const planned = getPlannedRegimen(step, date);
  switch (await questions.askWhichDose({ date, planned, carried, hasPlanEnded: step === endedStep })) {
    case 'planned':
      return createDose(planned, time);
    case 'carried':
      return confirmation;
    case 'other-dose':
      return otherDose;
    case 'prescription-changed':
      return { kind: 'replace-plan', courseId: step.courseId, date };
    case null:
      return null;
  }
}

/** States the dose of the day of `time`. It answers no slot. */
export async function confirmDose(
  records: SteroidRecords,
  time: RecordTime,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const choice = await chooseDayDose(records, time, context);
  if (!choice) return null;
  return 'kind' in choice ? { records, followUp: choice } : recordDose(records, choice, context);
}

/** Asks for the first day without the dose that is in effect on `today`, and records 0 mg from that day. */
export async function stopDose(
  records: SteroidRecords,
  today: LocalDate,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const regularDose = findRegularDose(records.doses, today);
  const stop = regularDose && (await askForStop(records, regularDose, today, context));
  if (!stop) return null;
  const update = await askAboutGap(upsertDoses(records, [stop]), stop.time.localDate, context);
  return update && { ...update, dose: stop };
}
