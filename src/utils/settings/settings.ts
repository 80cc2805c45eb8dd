import * as v from '../libraries/valibot';
import { DOSE_UNITS } from '../treatment/dose/doseUnits';

const optionalInstant = v.fallback(v.nullable(v.number()), null);

/** Settings are stored outside the journal directory, so they hold no health value. */
export const settingsSchema = v.object({
  installId: v.pipe(v.string(), v.uuid()),
  doseUnit: v.fallback(v.picklist(DOSE_UNITS), 'prednisone-equivalent'),
  disclaimerAcceptedAt: optionalInstant,
  firstLaunchCompletedAt: optionalInstant,
  // An unreadable value falls back to the private choice.
  analyticsOptOut: v.fallback(v.optional(v.boolean(), false), true),
  isAppLockEnabled: v.fallback(v.optional(v.boolean(), false), true),
  lastBackupAt: optionalInstant,
  backupNoticeDismissedAt: optionalInstant,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
