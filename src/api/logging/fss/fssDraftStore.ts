import * as v from '../../../utils/libraries/valibot';
import { FSS_ITEM_COUNT } from '../../../utils/logging/scales/fss';
import type { FssAnswers } from '../../../utils/logging/scales/fssAnswers';
import { integerSchema } from '../../../utils/record/valueSchemas';
import { createDraftStore, recordTimeSchema } from '../draft/createDraftStore';

/** The answers of a new check-in, by its id. */
export const fssDraftStore = createDraftStore<FssAnswers>(
  'fss',
  v.object({
    id: v.string(),
    time: recordTimeSchema,
    items: v.pipe(v.array(v.nullable(integerSchema)), v.length(FSS_ITEM_COUNT)),
  }),
);
