import * as z from 'zod/mini';

import type { DayLogDraft } from '../../../utils/logging/dayLog/dayLogDraft';
import { ACTIVITY_LEVELS } from '../../../utils/logging/dayLog/types';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { createDraftStore } from '../draft/createDraftStore';

const rowChangesSchema = z.object({
  version: z.string(),
  isChecked: z.optional(z.boolean()),
  severity: z.optional(z.int()),
  organIds: z.optional(z.array(z.enum(ORGAN_IDS))),
});

/** The unsaved changes of each day, by its date. */
export const dayLogDraftStore = createDraftStore<DayLogDraft>(
  'day-log',
  z.object({
    date: z.iso.date(),
    changesBySymptomId: z.record(z.string(), rowChangesSchema),
    mmrc: z.optional(z.int()),
    activityLevel: z.nullish(z.enum(ACTIVITY_LEVELS)),
    sleepQuality: z.nullish(z.int()),
    notes: z.optional(z.string()),
  }),
);
