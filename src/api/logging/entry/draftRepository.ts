import type { Instant } from '../../../utils/date/types';
import * as v from '../../../utils/libraries/valibot';
import {
  COUGH_CHARACTERS,
  type CoughCharacter,
  LESION_TYPES,
  type LesionType,
} from '../../../utils/logging/entry/characteristics';
import { createEmptyDetails } from '../../../utils/logging/entry/createEmptyDetails';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { rebaseDraft } from '../../../utils/logging/entry/rebaseDraft';
import { integerSchema, localDateSchema } from '../../../utils/record/valueSchemas';
import { parseJson } from '../../../utils/text/parseJson';
import type { SqlExecutor } from '../../database/Database';
import type { SqlValue } from '../../platform/SqlDatabase';
import { symptomRepository } from '../catalog/symptomRepository';
import { recordTimeSchema } from '../draft/createDraftStore';

/** A draft of an earlier release lacks the keys that were added since, so each detail is optional. */
const detailsSchema = v.partial(
  v.object({
    organIds: v.array(v.picklist(ORGAN_IDS)),
    mmrc: v.nullable(integerSchema),
    mmrcChosenDate: v.nullable(localDateSchema),
    coughCharacter: v.nullable(v.picklist(Object.keys(COUGH_CHARACTERS) as CoughCharacter[])),
    lesionType: v.nullable(v.picklist(Object.keys(LESION_TYPES) as LesionType[])),
    sleepQuality: v.nullable(integerSchema),
    triggerIds: v.array(v.string()),
    photos: v.array(
      v.object({
        id: v.string(),
        relativePath: v.string(),
        width: integerSchema,
        height: integerSchema,
        takenAt: integerSchema,
      }),
    ),
    notes: v.string(),
    dayLogId: v.nullable(v.string()),
  } satisfies Record<keyof ReturnType<typeof createEmptyDetails>, v.GenericSchema>),
);

const valuesSchema = v.object({
  ...detailsSchema.entries,
  id: v.string(),
  time: recordTimeSchema,
  symptomId: v.nullish(v.string()),
  severity: integerSchema,
  source: v.picklist(['phone', 'watch', 'import']),
});

/** `base` holds the stored entry that the draft of an edit started from. */
const contentSchema = v.object({ ...valuesSchema.entries, base: v.nullish(valuesSchema) });

type StoredValues = v.InferOutput<typeof valuesSchema>;
type Content = v.InferOutput<typeof contentSchema>;

function toStoredValues({ symptom, ...values }: EntryDraft): StoredValues {
  return { ...values, symptomId: symptom?.id ?? null };
}

async function toDraft(executor: SqlExecutor, { symptomId, base, ...values }: Content): Promise<EntryDraft> {
  const symptom = symptomId ? await symptomRepository.getById(executor, symptomId) : null;
  return { ...createEmptyDetails(), ...values, symptom };
}

/** Skips a row whose content does not match the schema. */
async function selectContents(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]): Promise<Content[]> {
  const rows = await executor.queryRows<{ content: string }>(`SELECT content FROM entry_draft ${clauses}`, parameters);
  return rows.flatMap(row => parseJson(row.content, contentSchema) ?? []);
}

/** Returns the drafts, most recently changed first. */
export async function listDrafts(executor: SqlExecutor): Promise<EntryDraft[]> {
  const drafts: EntryDraft[] = [];
  for (const content of await selectContents(executor, 'ORDER BY updated_at DESC, entry_id DESC')) {
    drafts.push(await toDraft(executor, content));
  }
  return drafts;
}

/** Returns the draft of `entryId`. If that entry exists, returns `stored` with only the draft's changes applied. */
export async function getDraft(
  executor: SqlExecutor,
  entryId: string,
  stored: EntryDraft | null,
): Promise<EntryDraft | null> {
  const [content] = await selectContents(executor, 'WHERE entry_id = ?', [entryId]);
  if (!content) return null;
  const draft = await toDraft(executor, content);
  if (!stored) return draft;
  // A draft of 1.0.0 has no base, so a photo that it lacks cannot be shown to have been removed, and stays.
  return rebaseDraft(draft, content.base ? await toDraft(executor, content.base) : { ...stored, photos: [] }, stored);
}

export async function upsertDraft(
  executor: SqlExecutor,
  draft: EntryDraft,
  now: Instant,
  base: EntryDraft | null = null,
): Promise<void> {
  const content: Content = { ...toStoredValues(draft), base: base && toStoredValues(base) };
  await executor.execute('INSERT OR REPLACE INTO entry_draft (entry_id, content, updated_at) VALUES (?, ?, ?)', [
    draft.id,
    JSON.stringify(content),
    now,
  ]);
}

export async function deleteDraft(executor: SqlExecutor, entryId: string): Promise<void> {
  await executor.execute('DELETE FROM entry_draft WHERE entry_id = ?', [entryId]);
}
