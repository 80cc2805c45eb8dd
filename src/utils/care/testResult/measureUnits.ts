import { normalizeName } from '../../text/names';
import type { MeasureWithUnits, TestResult, ValueQualifier } from './types';

/** The values that a living person can have. They catch a slip or a wrong unit, and are no reference range. */
type ValueLimits = readonly [minimum: number, maximum: number];

const PERCENT_PREDICTED = '% predicted';
const LUNG_VOLUME_LIMITS = { [PERCENT_PREDICTED]: [8, 250], L: [0.1, 12] } as const;

/** The units of each built-in measure, with their limits. */
const LIMITS_BY_MEASURE: Record<string, Record<string, ValueLimits>> = {
  fvc: LUNG_VOLUME_LIMITS,
  fev1: LUNG_VOLUME_LIMITS,
  dlco: { [PERCENT_PREDICTED]: [3, 250] },
  ace: { 'U/L': [0, 3000] },
  'soluble-il-2-receptor': { 'U/mL': [0, 500_000], 'pg/mL': [0, 5_000_000] },
  calcium: { 'mg/dL': [3, 30], 'mmol/L': [0.5, 7.5] },
  weight: { kg: [2, 650], lb: [4, 1400] },
  '6-minute-walk-distance': { m: [0, 2000] },
  'oxygen-saturation': { '%': [20, 100] },
  temperature: { '°C': [20, 47], '°F': [68, 117] },
  'systolic-pressure': { mmHg: [40, 370] },
  'diastolic-pressure': { mmHg: [15, 250] },
  'eye-pressure': { mmHg: [0, 100] },
  alt: { 'U/L': [0, 50_000] },
  creatinine: { 'mg/dL': [0.05, 40], 'µmol/L': [5, 3500] },
  'white-cell-count': { '10⁹/L': [0, 1000] },
  glucose: { 'mg/dL': [10, 2700], 'mmol/L': [0.5, 150] },
  'ejection-fraction': { '%': [3, 100] },
};

const UNIT_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/\s|°|^deg(rees?)?|^[x×*]/g, ''],
  [/μ|micro/g, 'u'],
  [/^10[\^*e]/, '10'],
  [/percent/, '%'],
  [/(of)?pred(icted|\.)?$/, 'predicted'],
  [/lit(re|er)s?$/, 'l'],
  [/^met(re|er)s?$/, 'm'],
  [/^(kilo(gram)?|kg)s?$/, 'kg'],
  [/^(pound|lb)s?$/, 'lb'],
  [/^celsius$/, 'c'],
  [/^fahrenheit$/, 'f'],
];

function getUnitKey(unit: string): string {
  return UNIT_SPELLINGS.reduce(
    (key, spelling) => key.replace(...spelling),
    unit.normalize('NFKC').trim().toLowerCase(),
  );
}

/** Returns the built-in units of `measure`, followed by the others that the user has entered for it. */
export function listKnownUnits({ id, usedUnits }: MeasureWithUnits): string[] {
  // The user's spelling wins, so that new results continue the chart of the stored ones.
  const builtInUnits = Object.keys(LIMITS_BY_MEASURE[id] ?? {}).map(unit => findUnit(usedUnits, unit) ?? unit);
  return [...new Set([...builtInUnits, ...usedUnits])];
}

/** Returns the one of `units` of which `unit` is a spelling, as `umol/l` is of `µmol/L`. */
export function findUnit(units: readonly string[], unit: string): string | undefined {
  return units.includes(unit) ? unit : units.find(other => getUnitKey(other) === getUnitKey(unit));
}

/** Returns the known spelling of `unit`, so that `mmol/l` does not start a second chart beside `mmol/L`. */
export function resolveUnit(unit: string, measure: MeasureWithUnits): string {
  return findUnit(listKnownUnits(measure), unit) ?? normalizeName(unit);
}

/** Returns the last used unit, or else the usual one. It returns null where that differs between countries. */
export function getDefaultUnit(measure: MeasureWithUnits): string | null {
  const [firstUnit = '', secondUnit] = listKnownUnits(measure);
  return measure.usedUnits[0] ?? (secondUnit && firstUnit !== PERCENT_PREDICTED ? null : firstUnit);
}

/** A custom measure or unit has no limits. */
export function isPossibleValue({ measureId, value, unit }: Pick<TestResult, 'measureId' | 'value' | 'unit'>): boolean {
  const limitsByUnit = LIMITS_BY_MEASURE[measureId] ?? {};
  const builtInUnit = findUnit(Object.keys(limitsByUnit), unit);
  const limits = builtInUnit && limitsByUnit[builtInUnit];
  return !limits || (value >= limits[0] && value <= limits[1]);
}

export const QUALIFIER_SIGNS: Record<ValueQualifier, string> = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

/** Returns `62` or `<5`. */
export function formatTestNumber({ qualifier, value }: Pick<TestResult, 'qualifier' | 'value'>): string {
  return `${qualifier ? QUALIFIER_SIGNS[qualifier] : ''}${value}`;
}

/** Returns `62 U/L` or `<5 U/L`. */
export function formatTestValue(result: Pick<TestResult, 'qualifier' | 'value' | 'unit'>): string {
  return `${formatTestNumber(result)} ${result.unit}`.trim();
}
