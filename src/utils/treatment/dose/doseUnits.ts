export const DOSE_UNIT_LABELS = {
  'prednisone-equivalent': 'mg prednisone-equivalent',
  'as-taken': 'mg as taken',
} as const;

/** How doses are displayed. They are always entered and stored as taken. */
export type DoseUnit = keyof typeof DOSE_UNIT_LABELS;

export const DOSE_UNITS = Object.keys(DOSE_UNIT_LABELS) as DoseUnit[];
