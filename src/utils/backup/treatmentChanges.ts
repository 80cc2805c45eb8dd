import type { LocalTime } from '../date/types';
import { isSameJson } from '../form/isSameJson';
import type { DescriptionContext } from '../history/describeHistoryItem';
import { getSteroidDay } from '../treatment/dose/steroidDay';
import type { SteroidRecords } from '../treatment/dose/types';
import { findNextSlot, listOpenSlots } from '../treatment/medication/slots';
import type { MedicationLog } from '../treatment/medication/types';
import { describeCarriedDose, describeRemainingPeriods, describeSteps } from './describeTreatment';
import { getOutlookKey } from './mergePeriods';
import { listRemainingSteps } from './mergePlans';
import type { TreatmentChange } from './types';

/** What is due or planned for one drug from today on. */
export interface TreatmentOutlook {
  id: string;
  title: string;
  /** Compared for equality. It is empty if nothing is due or planned. */
  key: unknown[];
  lines: string[];
}

function describeDueTimes(slots: readonly { time: LocalTime }[], { dateFormatter }: DescriptionContext): string[] {
  return slots.map(({ time }) => `Due today at ${dateFormatter.formatTime(time)}`);
}

function getMedicationOutlook(log: MedicationLog, context: DescriptionContext): TreatmentOutlook {
  const { medication } = log;
  const nextDate = findNextSlot(log, context.today)?.date ?? context.today;
  const dueLines =
    nextDate === context.today
      ? describeDueTimes(listOpenSlots(log, context.today), context)
      : [`Next due ${context.dateFormatter.formatMediumDate(nextDate)}`];
  return {
    id: medication.id,
    title: medication.name,
    key: [...getOutlookKey(medication, context.today), ...dueLines],
    lines: [...describeRemainingPeriods(medication, context), ...dueLines],
  };
}

export function listTreatmentOutlooks(
  steroid: SteroidRecords,
  logs: readonly MedicationLog[],
  context: DescriptionContext,
): TreatmentOutlook[] {
  const { carried, due, slots } = getSteroidDay(steroid, context.today);
  const doseLines = [
    describeCarriedDose(carried),
    ...(due && !isSameJson(due, carried) ? [`Today: ${describeCarriedDose(due)}`] : []),
    ...describeDueTimes(
      slots.filter(slot => slot.status === 'due'),
      context,
    ),
  ];
  const steps = listRemainingSteps(steroid.steps, context.today);
  return [
    { id: 'steroid-dose', title: 'Steroid dose', key: doseLines, lines: doseLines },
    { id: 'steroid-plan', title: 'Steroid plan', key: steps, lines: describeSteps(steps, context) },
    ...logs.map(log => getMedicationOutlook(log, context)),
  ];
}

export function listTreatmentChanges(
  before: readonly TreatmentOutlook[],
  after: readonly TreatmentOutlook[],
): TreatmentChange[] {
  const titlesById = new Map([...before, ...after].map(({ id, title }) => [id, title]));
  return [...titlesById].flatMap(([id, title]) => {
    const [previous, next] = [before, after].map(outlooks => outlooks.find(outlook => outlook.id === id));
    if (isSameJson(previous?.key ?? [], next?.key ?? [])) return [];
    return { id, title, before: previous?.lines ?? ['Not on this phone'], after: next?.lines ?? ['Deleted'] };
  });
}
