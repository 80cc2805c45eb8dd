import * as z from 'zod/mini';

import type { Instant } from '../../../utils/date/types';
import {
  COUGH_CHARACTERS,
  type CoughCharacter,
  LESION_TYPES,
  type LesionType,
} from '../../../utils/logging/entry/characteristics';
import { createEmptyDetails } from '../../../utils/logging/entry/createEmptyDetails';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { parseJson } from '../../../utils/text/parseJson';
import type { SqlExecutor } from '../../database/Database';
import type { SqlValue } from '../../platform/SqlDatabase';
import { symptomRepository } from '../catalog/symptomRepository';

/** A draft of an earlier release lacks the keys that were added since, so each detail is optional. */
const detailsSchema = z.partial(
  z.object({
    organIds: z.array(z.enum(ORGAN_IDS)),
    mmrc: z.nullable(z.int()),
    mmrcChosenDate: z.nullable(z.iso.date()),
    coughCharacter: z.nullable(z.enum(Object.keys(COUGH_CHARACTERS) as CoughCharacter[])),
    lesionType: z.nullable(z.enum(Object.keys(LESION_TYPES) as LesionType[])),
    sleepQuality: z.nullable(z.int()),
    triggerIds: z.array(z.string()),
    photos: z.array(
      z.object({ id: z.string(), relativePath: z.string(), width: z.int(), height: z.int(), takenAt: z.int() }),
    ),
    notes: z.string(),
    dayLogId: z.nullable(z.string()),
  } satisfies Record<keyof ReturnType<typeof createEmptyDetails>, z.ZodMiniType>),
);

const contentSchema = z.extend(detailsSchema, {
  id: z.string(),
  time: z.object({ instant: z.int(), utcOffsetMinutes: z.int(), localDate: z.iso.date() }),
  symptomId: z.nullish(z.string()),
  severity: z.int(),
  source: z.enum(['phone', 'watch', 'import']),
});

/** Skips a row whose content does not match the schema. */
async function selectDrafts(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]): Promise<EntryDraft[]> {
  const rows = await executor.queryRows<{ content: string }>(`SELECT content FROM entry_draft ${clauses}`, parameters);
  const drafts: EntryDraft[] = [];
  for (const { symptomId, ...values } of rows.flatMap(row => parseJson(row.content, contentSchema) ?? [])) {
    drafts.push({
      ...createEmptyDetails(),
      ...values,
      symptom: symptomId ? await symptomRepository.getById(executor, symptomId) : null,
    });
  }
  return drafts;
}

/** Returns the drafts, most recently changed first. */
export function listDrafts(executor: SqlExecutor): Promise<EntryDraft[]> {
  return selectDrafts(executor, 'ORDER BY updated_at DESC, entry_id DESC');
}

export async function getDraft(executor: SqlExecutor, entryId: string): Promise<EntryDraft | null> {
  return (await selectDrafts(executor, 'WHERE entry_id = ?', [entryId]))[0] ?? null;
}

export async function upsertDraft(
  executor: SqlExecutor,
  { symptom, ...values }: EntryDraft,
  now: Instant,
): Promise<void> {
  const content: z.infer<typeof contentSchema> = { ...values, symptomId: symptom?.id ?? null };
  await executor.execute('INSERT OR REPLACE INTO entry_draft (entry_id, content, updated_at) VALUES (?, ?, ?)', [
    values.id,
    JSON.stringify(content),
    now,
  ]);
}

export async function deleteDraft(executor: SqlExecutor, entryId: string): Promise<void> {
  await executor.execute('DELETE FROM entry_draft WHERE entry_id = ?', [entryId]);
}
