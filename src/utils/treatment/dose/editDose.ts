import { addDays } from '../../date/localDate';
import type { LocalTime } from '../../date/types';
import { compareRecords } from '../../record/compareRecords';
import { createId } from '../../record/createId';
import { DOSE_DEFAULTS } from './createDose';
import { acknowledgePlan, orderAfterDayRecord, removeDose, upsertDoses } from './doseChanges';
import type { DoseEdit } from './doseForm';
import type { DoseCommandContext, DoseUpdate } from './doseQuestions';
import { findRegularDose } from './effectiveDoses';
import { getLargeChangeQuestion } from './largeChange';
import { recordDose } from './recordDose';
import { getCarriedRegimen, hasOppositeParity, isContinuation, isSameRegimen, shiftRegimen } from './regimen';
import { getSteroidDay } from './steroidDay';
import { getSlotAnswerId } from './steroidSlots';
import type { DoseRegimen, SteroidDose, SteroidRecords, TimedRegimen } from './types';

/** Each resolves to null or false if the user returns to the form. */
export interface DoseEditQuestions {
  confirmLargeChange(question: string): Promise<boolean>;
  /** Resolves to `entered`, or to `aligned`, which continues the alternate days before it. */
  chooseParity(entered: TimedRegimen, aligned: DoseRegimen): Promise<DoseRegimen | null>;
  /** Resolves to `correctedCopies`, or to none of them. */
  chooseCorrections(
    dose: SteroidDose,
    correctedCopies: SteroidDose[],
    isNewRecord: boolean,
  ): Promise<SteroidDose[] | null>;
}

export interface DoseEditRequest {
  edit: DoseEdit;
  /** The slot of its day that a new record ticks. */
  slotTime?: LocalTime;
  editQuestions: DoseEditQuestions;
}

/** Returns the id and slot of the record. The id of an answer belongs to its slot, so a record that leaves it gets a new one. */
function resolveSlot(
  { edit, slotTime }: DoseEditRequest,
  original: SteroidDose | undefined,
): Pick<SteroidDose, 'id' | 'slot'> {
  if (slotTime && edit.doseMg > 0) {
    return { id: getSlotAnswerId(edit.time.localDate, slotTime), slot: { time: slotTime, status: 'taken' } };
  }
  if (!original?.slot) return { id: edit.id, slot: null };
  const isConsistent = original.slot.status === 'skipped' ? edit.isSingleDay : edit.doseMg > 0;
  return isConsistent && original.time.localDate === edit.time.localDate
    ? { id: edit.id, slot: original.slot }
    : { id: createId(), slot: null };
}

/** Returns the confirmations after `dose` that were copied from one of `sources`, rewritten to continue `dose`. */
function listCorrectedCopies(
  dose: SteroidDose,
  sources: readonly SteroidDose[],
  { doses, steps }: SteroidRecords,
): SteroidDose[] {
  const correctedCopies: SteroidDose[] = [];
  for (const later of doses.filter(other => compareRecords(other, dose) > 0)) {
    const isSameDay = later.time.localDate === dose.time.localDate;
    if (!isSameDay && dose.isSingleDay) break;
    if (!isSameDay && later.isSingleDay) continue;
    if (!later.confirmedFromPrevious || !sources.some(source => isContinuation(source, later))) break;
    if (isContinuation(dose, later) && later.isSingleDay === dose.isSingleDay) continue;
    const copy = { ...later, ...getCarriedRegimen(dose, later.time.localDate), isSingleDay: dose.isSingleDay };
    correctedCopies.push(acknowledgePlan(copy, steps));
  }
  return correctedCopies;
}

async function resolveParity(
  records: SteroidRecords,
  { edit, editQuestions }: DoseEditRequest,
): Promise<DoseRegimen | null> {
  const { carried, status } = getSteroidDay(records, addDays(edit.time.localDate, -1));
  const hasParityMismatch =
    carried !== null && status !== 'unconfirmed' && hasOppositeParity(edit, shiftRegimen(carried, 1));
  return hasParityMismatch ? editQuestions.chooseParity(edit, shiftRegimen(edit, 1)) : edit;
}

/** Stores the editor's result after the questions that it raises. `storedRecords` hold the record, unless it is new. */
export async function editDose(
  storedRecords: SteroidRecords,
  request: DoseEditRequest,
  context: DoseCommandContext,
): Promise<DoseUpdate | null> {
  const { edit, editQuestions } = request;
  const original = storedRecords.doses.find(dose => dose.id === edit.id);
  const records = removeDose(storedRecords, edit.id);
  const time = original ? edit.time : orderAfterDayRecord(edit.time, records.doses);
  const entered = { ...DOSE_DEFAULTS, ...original, ...edit, time, ...resolveSlot(request, original) };
  const isSameDose = original !== undefined && isSameRegimen(original, edit);
  const isSameDay = original?.time.localDate === time.localDate;
  if (isSameDose && isSameDay && original.isSingleDay === edit.isSingleDay) {
    return { records: upsertDoses(records, [entered]), dose: entered };
  }

  const previousDose = findRegularDose(
    records.doses.filter(other => compareRecords(other, entered) < 0),
    time.localDate,
  );
  const sources = [previousDose ?? [], original ?? []].flat();
  const question = sources[0] && !isSameDose ? getLargeChangeQuestion(sources[0], edit) : null;
  if (question && !(await editQuestions.confirmLargeChange(question))) return null;
  const regimen = await resolveParity(records, request);
  if (!regimen) return null;

  const dose = { ...entered, doseMg: regimen.doseMg, alternateDoseMg: regimen.alternateDoseMg };
  dose.confirmedFromPrevious = !dose.isSingleDay && previousDose !== null && isContinuation(previousDose, dose);
  const copies = listCorrectedCopies(dose, sources, records);
  const corrections = copies.length > 0 ? await editQuestions.chooseCorrections(dose, copies, !original) : [];
  if (!corrections) return null;

  const correctedRecords = upsertDoses(records, corrections);
  return isSameDay
    ? { records: upsertDoses(correctedRecords, [acknowledgePlan(dose, records.steps)]), dose }
    : recordDose(correctedRecords, dose, context);
}
