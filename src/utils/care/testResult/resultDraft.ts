import { createId } from '../../record/createId';
import { parseDecimal } from '../../text/parseDecimal';
import { findUnit, getDefaultUnit, listKnownUnits, QUALIFIER_SIGNS } from './measureUnits';
import type { MeasureWithUnits, TestResult, ValueQualifier } from './types';

/** One result of the form. */
export interface ResultDraft {
  id: string;
  measure: MeasureWithUnits | null;
  /** The number, after its qualifier if it has one. */
  valueText: string;
  /** Null until one is chosen. */
  unit: string | null;
}

/** Splits `<5`, `≥ 60` or `<=0,5` into its qualifier and the rest. */
export function splitQualifier(valueText: string): { qualifier: ValueQualifier | null; numberText: string } {
  const text = valueText.trim().replace('≤', '<=').replace('≥', '>=').replace('＜', '<').replace('＞', '>');
  const qualifier = (/^[<>]=?/.exec(text)?.[0] ?? null) as ValueQualifier | null;
  return { qualifier, numberText: text.slice(qualifier?.length).trim() };
}

export function createResultDraft(measure: MeasureWithUnits | null = null): ResultDraft {
  return { id: createId(), measure, valueText: '', unit: measure && getDefaultUnit(measure) };
}

export function toResultDraft(
  { id, qualifier, value, unit }: TestResult,
  measure: MeasureWithUnits | null,
): ResultDraft {
  // `1.125` would be refused as ambiguous, so it becomes `1.1250`.
  const numberText = parseDecimal(String(value)).error === 'ambiguous' ? `${value}0` : value;
  return { id, measure, valueText: `${qualifier ? QUALIFIER_SIGNS[qualifier] : ''}${numberText}`, unit };
}

export function isDraftBlank({ measure, valueText }: ResultDraft): boolean {
  return measure === null && valueText.trim() === '';
}

/** A typed value keeps its unit if that fits `measure`. Otherwise the user must choose one: it never changes unseen. */
export function changeMeasure(draft: ResultDraft, measure: MeasureWithUnits): ResultDraft {
  const { unit, measure: previousMeasure } = draft;
  if (!unit || !previousMeasure) return { ...draft, measure, unit: getDefaultUnit(measure) };
  const knownUnits = listKnownUnits(measure);
  const isFreeText = knownUnits.length === 0 || !listKnownUnits(previousMeasure).includes(unit);
  const keptUnit = findUnit(knownUnits, unit) ?? (isFreeText ? unit : null);
  if (draft.valueText.trim() !== '') return { ...draft, measure, unit: keptUnit };
  const isUnitChosen = unit !== getDefaultUnit(previousMeasure);
  return { ...draft, measure, unit: (isUnitChosen ? keptUnit : null) ?? getDefaultUnit(measure) };
}
