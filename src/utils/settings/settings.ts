import * as z from 'zod/mini';

import { DOSE_UNITS } from '../treatment/dose/doseUnits';

const optionalInstant = z.catch(z.nullable(z.number()), null);

/** Settings are stored outside the journal directory, so they hold no health value. */
export const settingsSchema = z.object({
  installId: z.uuid(),
  doseUnit: z.catch(z.enum(DOSE_UNITS), 'prednisone-equivalent'),
  disclaimerAcceptedAt: optionalInstant,
  firstLaunchCompletedAt: optionalInstant,
  // An unreadable value falls back to the private choice.
  analyticsOptOut: z.catch(z._default(z.boolean(), false), true),
  isAppLockEnabled: z.catch(z._default(z.boolean(), false), true),
  lastBackupAt: optionalInstant,
  backupNoticeDismissedAt: optionalInstant,
});

export type Settings = z.infer<typeof settingsSchema>;
