import { toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
import { capitalizeFirstLetter, formatDecimal } from '../text/format';
import { DOSE_UNIT_LABELS, type DoseUnit } from '../treatment/dose/doseUnits';
import { formatDoseMg } from '../treatment/dose/formatDose';
import type { DailyAmount } from '../treatment/dose/types';
import { listDayPoints, splitSegments } from './points';
import type { ChartDefinition, ChartedDoses, ChartSeries, SeriesPoint, StepVariant } from './types';
import { getValueTicks } from './valueTicks';

/** Raises the top of the axis, so that the drug labels lie above the line. */
const LABEL_HEADROOM_FACTOR = 1.5;

const SERIES_BY_VARIANT: Record<StepVariant, Pick<ChartSeries, 'id' | 'label'>> = {
  solid: { id: 'dose', label: null },
  faint: { id: 'unconfirmed-dose', label: 'Unconfirmed' },
  dashed: { id: 'planned-dose', label: 'Plan' },
};

interface DosePoint extends SeriesPoint {
  drug: string;
  /** The unit of `value`. A drug without a conversion factor is always as taken. */
  unit: DoseUnit;
}

interface DoseSeries extends ChartSeries {
  points: DosePoint[];
  segments: [DosePoint, ...DosePoint[]][];
}

function defineSteps(doses: readonly DailyAmount[], variant: StepVariant, doseUnit: DoseUnit): DoseSeries {
  const isAsTaken = doseUnit === 'as-taken';
  const points = doses.map(({ localDate, drug, doseMg, prednisoneEquivalentMg }): DosePoint => {
    const dayNumber = toDayNumber(localDate);
    return isAsTaken || prednisoneEquivalentMg === null
      ? { dayNumber, value: doseMg, drug, unit: 'as-taken' }
      : { dayNumber, value: prednisoneEquivalentMg, drug, unit: doseUnit };
  });
  return {
    ...SERIES_BY_VARIANT[variant],
    style: { kind: 'step', color: 'magenta', variant },
    points,
    segments: splitSegments(
      points.filter(point => point.unit === doseUnit),
      (previous, next) => next.dayNumber !== previous.dayNumber + 1 || (isAsTaken && next.drug !== previous.drug),
    ),
    formatDay: dayNumber => {
      const [point] = listDayPoints(points, dayNumber);
      if (!point) return null;
      return point.unit === 'as-taken'
        ? { text: formatDoseMg(point.value), unit: `mg ${point.drug}` }
        : { text: formatDecimal(point.value), unit: DOSE_UNIT_LABELS[point.unit] };
    },
  };
}

function listDrugLabels(series: DoseSeries[]): ChartDefinition['annotations'] {
  return series
    .flatMap(({ segments }) => segments.map(([firstPoint]) => firstPoint))
    .sort((left, right) => left.dayNumber - right.dayNumber)
    .filter((point, index, points) => point.drug !== points[index - 1]?.drug)
    .map(({ dayNumber, drug }) => ({ dayNumber, text: capitalizeFirstLetter(drug) }));
}

export function defineDoseChart(
  range: DateRange,
  { dailyDoses, plannedDoses }: ChartedDoses,
  doseUnit: DoseUnit,
): ChartDefinition {
  const confirmedDoses = dailyDoses.filter(dose => dose.status !== 'unconfirmed');
  const unconfirmedDoses = dailyDoses.filter(dose => dose.status === 'unconfirmed');
  const takenSeries = [
    defineSteps(confirmedDoses, 'solid', doseUnit),
    defineSteps(unconfirmedDoses, 'faint', doseUnit),
  ];
  const planSeries = defineSteps(plannedDoses, 'dashed', doseUnit);
  const series = [...takenSeries, planSeries].filter(({ points }) => points.length > 0);
  const annotations = doseUnit === 'as-taken' ? listDrugLabels(dailyDoses.length > 0 ? takenSeries : [planSeries]) : [];

  let maxValue = 0;
  const undrawnDrugs = new Set<string>();
  for (const { points } of series) {
    for (const { unit, value, drug } of points) {
      if (unit !== doseUnit) undrawnDrugs.add(drug);
      else if (value > maxValue) maxValue = value;
    }
  }

  return {
    id: 'dose',
    title: 'Steroid dose',
    fullTitle: `Steroid dose (${DOSE_UNIT_LABELS[doseUnit]})`,
    emptyMessage: 'No steroid dose in this range.',
    note:
      undrawnDrugs.size > 0
        ? `Not drawn, because there is no agreed prednisone equivalent: ${[...undrawnDrugs].join(', ')}.`
        : null,
    range,
    valueTicks: getValueTicks(0, annotations.length > 0 ? maxValue * LABEL_HEADROOM_FACTOR : maxValue),
    series,
    annotations,
  };
}
