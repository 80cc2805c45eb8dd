import type { Symptom, SymptomEntry } from './types';

type ConditionalField = 'mmrc' | 'coughCharacter' | 'lesionType';

/** The values that decide which conditional fields an entry has. */
export type FieldSelection = Pick<SymptomEntry, ConditionalField | 'organIds' | 'source'> & { symptom: Symptom | null };

const FIELD_CONDITIONS: Record<ConditionalField, (selection: FieldSelection) => boolean> = {
  mmrc: ({ symptom, organIds }) => symptom?.isRespiratory === true || organIds.includes('lungs'),
  coughCharacter: ({ symptom }) => symptom?.id === 'cough',
  lesionType: ({ organIds }) => organIds.includes('skin'),
};

/**
 * Returns the conditional fields of `values`. `stored` is the entry before this edit, or null for a new one. A stored
 * value stays if its condition ended for another reason than the edit, as when "Affects breathing" is switched off.
 */
export function getVisibleFields(
  values: FieldSelection,
  stored: FieldSelection | null,
): Record<ConditionalField, boolean> {
  const isRetained = (field: ConditionalField): boolean =>
    stored !== null &&
    stored[field] !== null &&
    stored.symptom?.id === values.symptom?.id &&
    !FIELD_CONDITIONS[field](stored);
  const isVisible = (field: ConditionalField): boolean => FIELD_CONDITIONS[field](values) || isRetained(field);
  return { mmrc: isVisible('mmrc'), coughCharacter: isVisible('coughCharacter'), lesionType: isVisible('lesionType') };
}

/** Returns `values` with null in each conditional field that is not visible. */
export function clearHiddenFields<Values extends FieldSelection>(
  values: Values,
  stored: FieldSelection | null,
): Values {
  const visibleFields = getVisibleFields(values, stored);
  return {
    ...values,
    mmrc: visibleFields.mmrc ? values.mmrc : null,
    coughCharacter: visibleFields.coughCharacter ? values.coughCharacter : null,
    lesionType: visibleFields.lesionType ? values.lesionType : null,
  };
}

/**
 * Returns the required fields that `values` lacks. Only an entry made on the phone has any, and an edit may keep a gap
 * that `stored` already had: an entry can be years old, and requiring what was never recorded would force a guess.
 */
export function getMissingFields(
  values: FieldSelection,
  stored: FieldSelection | null,
): Record<'organIds' | 'mmrc', boolean> {
  const isNewGap = (hasGap: (selection: FieldSelection) => boolean): boolean =>
    values.source === 'phone' && hasGap(values) && !(stored && hasGap(stored));
  return {
    organIds: isNewGap(selection => selection.organIds.length === 0),
    mmrc: isNewGap(selection => selection.mmrc === null && FIELD_CONDITIONS.mmrc(selection)),
  };
}
