import type { MeasureWithUnits, TestResult, ValueQualifier } from './types';

const BUILT_IN_UNITS: Record<string, string[]> = {
  fvc: ['% predicted'],
  fev1: ['% predicted'],
  dlco: ['% predicted'],
  ace: ['U/L'],
  'soluble-il-2-receptor': ['U/mL', 'pg/mL'],
  calcium: ['mg/dL', 'mmol/L'],
  weight: ['kg', 'lb'],
  '6-minute-walk-distance': ['m'],
  'oxygen-saturation': ['%'],
};

/** Returns the built-in units of `measure`, followed by the others that the user has entered for it. */
export function listKnownUnits({ id, usedUnits }: MeasureWithUnits): string[] {
  return [...new Set([...(BUILT_IN_UNITS[id] ?? []), ...usedUnits])];
}

/** Returns the last used unit, or else the only one. With several it returns null, since a guess could be wrong. */
export function getDefaultUnit(measure: MeasureWithUnits): string | null {
  const units = listKnownUnits(measure);
  return measure.usedUnits[0] ?? (units.length > 1 ? null : (units[0] ?? ''));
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
