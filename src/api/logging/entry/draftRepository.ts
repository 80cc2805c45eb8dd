import * as z from 'zod/mini';

import type { Instant } from '../../../utils/date/types';
import {
  COUGH_CHARACTERS,
  LESION_TYPES,
  type CoughCharacter,
  type LesionType,
} from '../../../utils/logging/entry/characteristics';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { parseJson } from '../../../utils/text/parseJson';
import type { SqlValue } from '../../platform/SqlDatabase';
import type { SqlExecutor } from '../../database/Database';
import { symptomRepository } from '../catalog/symptomRepository';

const contentSchema = z.object({
  id: z.string(),
  time: z.object({ instant: z.int(), utcOffsetMinutes: z.int(), localDate: z.iso.date() }),
  symptomId: z.nullable(z.string()),
  severity: z.int(),
  organIds: z.array(z.enum(ORGAN_IDS)),
  mmrc: z.nullable(z.int()),
  coughCharacter: z.nullable(z.enum(Object.keys(COUGH_CHARACTERS) as CoughCharacter[])),
  lesionType: z.nullable(z.enum(Object.keys(LESION_TYPES) as LesionType[])),
  sleepQuality: z.nullable(z.int()),
  triggerIds: z.array(z.string()),
  photos: z.array(
    z.object({ id: z.string(), relativePath: z.string(), width: z.int(), height: z.int(), takenAt: z.int() }),
  ),
  notes: z.string(),
  source: z.enum(['phone', 'watch', 'import']),
});

/** Skips a row whose content does not match the schema. */
async function selectDrafts(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]): Promise<EntryDraft[]> {
  const rows = await executor.queryRows<{ content: string }>(`SELECT content FROM entry_draft ${clauses}`, parameters);
  const drafts: EntryDraft[] = [];
  for (const { symptomId, ...values } of rows.flatMap(row => parseJson(row.content, contentSchema) ?? [])) {
    drafts.push({ ...values, symptom: symptomId ? await symptomRepository.getById(executor, symptomId) : null });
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
