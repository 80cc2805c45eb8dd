import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { createId } from '../../record/createId';
import { getCurrentPeriod, isMedicationStopped } from './medicationStatus';
import { listPeriodsUntilStop, NO_END } from './periods';
import type { MedicationLog, MedicationPeriod } from './types';

/** What the medication form starts from. It stores `period` at `index` of the periods in `log`. */
export interface MedicationEdit {
  kind: 'add' | 'edit' | 'change' | 'restart';
  log: MedicationLog;
  period: MedicationPeriod;
  index: number;
}

export function startNewMedication(today: LocalDate): MedicationEdit {
  const period = {
    id: createId(),
    dose: '',
    frequency: '',
    schedule: null,
    startDate: today,
    dueDate: null,
    ...NO_END,
  };
  return {
    kind: 'add',
    log: { medication: { id: createId(), name: '', periods: [period] }, intakes: [] },
    period,
    index: 0,
  };
}

export function startPeriodEdit(log: MedicationLog, periodId: string): MedicationEdit {
  const index = log.medication.periods.findIndex(({ id }) => id === periodId);
  const period = log.medication.periods[index];
  if (!period) throw new Error(`Medication ${log.medication.id} has no period with periodId ${periodId}`);
  return { kind: 'edit', log, period, index };
}

/**
 * Starts a dose change or, after a stop, a restart. The new period starts today, or else on the first day on which it
 * relabels no taken dose and leaves the previous period a day. A dose change takes over any planned stop.
 */
export function startNextPeriod(log: MedicationLog, today: LocalDate): MedicationEdit {
  const current = getCurrentPeriod(log, today);
  const previous = listPeriodsUntilStop(log.medication, current).at(-1) ?? current;
  const isRestart = isMedicationStopped(log, today);
  const takenDates = log.intakes
    .filter(({ status }) => status === 'taken')
    .map(({ slot, time }) => (slot && slot.date < time.localDate ? slot.date : time.localDate));
  const startDate = [previous.startDate, isRestart && previous.endDate, ...takenDates].reduce<LocalDate>(
    (minDate, usedDate) => (usedDate && usedDate >= minDate ? addDays(usedDate, 1) : minDate),
    today,
  );
  return {
    kind: isRestart ? 'restart' : 'change',
    log,
    period: { ...previous, ...(isRestart && NO_END), id: createId(), startDate, dueDate: null },
    index: log.medication.periods.indexOf(previous) + 1,
  };
}
