import type { LocalTime } from '../date/types';
import { isSameJson } from '../form/isSameJson';
import type { DescriptionContext } from '../history/describeHistoryItem';
import { getSteroidDay } from '../treatment/dose/steroidDay';
import type { SteroidRecords } from '../treatment/dose/types';
import { findNextSlot, listOpenSlots } from '../treatment/medication/slots';
import type { MedicationLog } from '../treatment/medication/types';
import { describeCarriedDose, describeRemainingPeriods, describeSteps, summarizeSteps } from './describeTreatment';
import { getRemainingScheduleKey } from './mergePeriods';
import { listRemainingSteps } from './mergePlans';
import type { TreatmentChange } from './types';

/** What is due or planned for one drug from today on. */
export interface TreatmentState {
  id: string;
  title: string;
  /** Compared for equality. It is empty if nothing is due or planned. */
  key: unknown[];
  lines: string[];
  summaryLines: string[];
}

function describeDueTimes(slots: readonly { time: LocalTime }[], { dateFormatter }: DescriptionContext): string[] {
  return slots.map(({ time }) => `Due today at ${dateFormatter.formatTime(time)}`);
}

function getMedicationState(log: MedicationLog, context: DescriptionContext): TreatmentState {
  const { medication } = log;
  const summaryLines = describeRemainingPeriods(medication, context);
  const nextDate = findNextSlot(log, context.today)?.date ?? context.today;
  const dueLines =
    nextDate === context.today
      ? describeDueTimes(listOpenSlots(log, context.today), context)
      : [`Next due ${context.dateFormatter.formatMediumDate(nextDate)}`];
  return {
    id: medication.id,
    title: medication.name,
    key: [...getRemainingScheduleKey(medication, context.today), ...dueLines],
    lines: [...summaryLines, ...dueLines],
    summaryLines,
  };
}

export function listTreatmentStates(
  steroid: SteroidRecords,
  logs: readonly MedicationLog[],
  context: DescriptionContext,
): TreatmentState[] {
  const { carried, due, slots } = getSteroidDay(steroid, context.today);
  const summaryLines =
    due && !isSameJson(due, carried)
      ? [`Last regular dose: ${describeCarriedDose(carried)}`, `Today: ${describeCarriedDose(due)}`]
      : [describeCarriedDose(carried)];
  const doseLines = [
    ...summaryLines,
    ...describeDueTimes(
      slots.filter(slot => slot.status === 'due'),
      context,
    ),
  ];
  const steps = listRemainingSteps(steroid.steps, context.today);
  return [
    { id: 'steroid-dose', title: 'Steroid dose', key: doseLines, lines: doseLines, summaryLines },
    {
      id: 'steroid-plan',
      title: 'Steroid plan',
      key: steps,
      lines: describeSteps(steps, context),
      summaryLines: summarizeSteps(steps, context),
    },
    ...logs.map(log => getMedicationState(log, context)),
  ];
}

export function listTreatmentChanges(
  before: readonly TreatmentState[],
  after: readonly TreatmentState[],
): TreatmentChange[] {
  const titlesById = new Map([...before, ...after].map(({ id, title }) => [id, title]));
  return [...titlesById].flatMap(([id, title]) => {
    const [previous, next] = [before, after].map(states => states.find(state => state.id === id));
    if (isSameJson(previous?.key ?? [], next?.key ?? [])) return [];
    return {
      id,
      title,
      before: previous?.lines ?? ['Not on this phone'],
      after: next?.lines ?? ['Deleted'],
      summaryLines: next?.summaryLines ?? [],
    };
  });
}
