import * as v from '../../../utils/libraries/valibot';
import type { DayLogDraft } from '../../../utils/logging/dayLog/dayLogDraft';
import { ACTIVITY_LEVELS } from '../../../utils/logging/dayLog/types';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { integerSchema, localDateSchema } from '../../../utils/record/valueSchemas';
import { createDraftStore } from '../draft/createDraftStore';

const rowChangesSchema = v.object({
  version: v.string(),
  isChecked: v.optional(v.boolean()),
  severity: v.optional(integerSchema),
  organIds: v.optional(v.array(v.picklist(ORGAN_IDS))),
});

/** The unsaved changes of each day, by its date. */
export const dayLogDraftStore = createDraftStore<DayLogDraft>(
  'day-log',
  v.object({
    date: localDateSchema,
    changesBySymptomId: v.record(v.string(), rowChangesSchema),
    mmrc: v.optional(integerSchema),
    activityLevel: v.nullish(v.picklist(ACTIVITY_LEVELS)),
    sleepQuality: v.nullish(integerSchema),
    notes: v.optional(v.string()),
  }),
);
