import * as z from 'zod/mini';

import { FSS_ITEM_COUNT } from '../../../utils/logging/scales/fss';
import type { FssAnswers } from '../../../utils/logging/scales/fssAnswers';
import { createDraftStore, recordTimeSchema } from '../draft/createDraftStore';

/** The answers of a new check-in, by its id. */
export const fssDraftStore = createDraftStore<FssAnswers>(
  'fss',
  z.object({
    id: z.string(),
    time: recordTimeSchema,
    items: z.array(z.nullable(z.int())).check(z.length(FSS_ITEM_COUNT)),
  }),
);
