import { toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
import { describeFrequency } from '../treatment/medication/describeSchedule';
import type { Medication, MedicationOverview, MedicationPeriod } from '../treatment/medication/types';
import { clipToDaySpan, slicePoints } from './points';
import type { ChartDefinition, TimelineData } from './types';

/** Returns the dose of `period`, and also its frequency if that tells the periods of `medication` apart. */
export function formatPeriodDose({ periods }: Medication, period: MedicationPeriod): string {
  const frequency = describeFrequency(period);
  const isFrequencyNeeded = period.dose === '' || periods.some(other => describeFrequency(other) !== frequency);
  return [period.dose, isFrequencyNeeded && frequency].filter(Boolean).join(' ') || 'dose not entered';
}

function defineMedicationChart(range: DateRange, { medication, takenDates }: MedicationOverview): ChartDefinition {
  const periods = medication.periods.flatMap(period => {
    const span = clipToDaySpan(period, range);
    return span ? { ...span, label: formatPeriodDose(medication, period) } : [];
  });
  const markers = takenDates.map(date => ({ dayNumber: toDayNumber(date) }));
  const boundaries = periods.flatMap(({ firstDay, lastDay }, index) =>
    periods[index + 1]?.firstDay === lastDay + 1 ? firstDay : [firstDay, lastDay],
  );
  return {
    id: medication.id,
    title: medication.name,
    fullTitle: `${medication.name}, dose`,
    note: null,
    range,
    plot: { kind: 'periods', periods, markers },
    cursorStops: [...boundaries.map(dayNumber => ({ dayNumber })), ...markers].sort(
      (left, right) => left.dayNumber - right.dayNumber,
    ),
    fallbackDays: [],
    formatDay: dayNumber => {
      const label = periods.find(({ firstDay, lastDay }) => dayNumber >= firstDay && dayNumber <= lastDay)?.label;
      if (slicePoints(markers, dayNumber).length > 0) return { text: label ? `${label}, taken` : 'Taken' };
      return label ? { text: label } : null;
    },
  };
}

export function defineMedicationCharts({ range, medications, chartedMedicationIds }: TimelineData): ChartDefinition[] {
  return chartedMedicationIds
    .flatMap(id => medications.filter(({ medication }) => medication.id === id))
    .map(medication => defineMedicationChart(range, medication));
}
