import * as v from '../../../utils/libraries/valibot';
import { integerSchema, localDateSchema } from '../../../utils/record/valueSchemas';
import { parseJson } from '../../../utils/text/parseJson';
import type { SqlExecutor } from '../../database/Database';

export const recordTimeSchema = v.object({
  instant: integerSchema,
  utcOffsetMinutes: integerSchema,
  localDate: localDateSchema,
});

/** The unsaved values of one kind of form, by an id of the caller's choice. Content that is invalid is skipped. */
export interface DraftStore<Draft> {
  /** Returns the drafts, most recently changed first. */
  listDrafts(executor: SqlExecutor): Promise<Draft[]>;
  getDraft(executor: SqlExecutor, id: string): Promise<Draft | null>;
  /** A null `draft` deletes the stored one. */
  setDraft(executor: SqlExecutor, id: string, draft: Draft | null): Promise<void>;
}

export function createDraftStore<Draft>(formName: string, schema: v.GenericSchema<unknown, Draft>): DraftStore<Draft> {
  const getKey = (id: string): string => `${formName}/${id}`;

  async function selectDrafts(executor: SqlExecutor, condition: string, key: string): Promise<Draft[]> {
    const rows = await executor.queryRows<{ content: string }>(
      `SELECT content FROM form_draft WHERE ${condition} ORDER BY updated_at DESC, key DESC`,
      [key],
    );
    return rows.flatMap(row => parseJson(row.content, schema) ?? []);
  }

  return {
    listDrafts: executor => selectDrafts(executor, 'key GLOB ?', getKey('*')),
    getDraft: async (executor, id) => (await selectDrafts(executor, 'key = ?', getKey(id)))[0] ?? null,
    async setDraft(executor, id, draft) {
      await (draft === null
        ? executor.execute('DELETE FROM form_draft WHERE key = ?', [getKey(id)])
        : executor.execute('INSERT OR REPLACE INTO form_draft (key, content, updated_at) VALUES (?, ?, ?)', [
            getKey(id),
            JSON.stringify(draft),
            executor.clock.getNow(),
          ]));
    },
  };
}
