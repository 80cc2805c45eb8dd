import type { Instant } from '../../../utils/date/types';
import type { OrganId } from '../../../utils/logging/entry/organs';
import type { SqlExecutor } from '../../database/Database';

/** Returns the organs used since the last reset, most recent first. */
export async function listUsedOrganIds(executor: SqlExecutor): Promise<OrganId[]> {
  const rows = await executor.queryRows<{ id: OrganId }>(
    'SELECT id FROM organ WHERE last_used_at IS NOT NULL ORDER BY last_used_at DESC, id',
  );
  return rows.map(row => row.id);
}

/** Makes `organIds` the most recently used, even if the clock was set back since the previous use. */
export async function markOrgansUsed(
  transaction: SqlExecutor,
  organIds: readonly OrganId[],
  now: Instant,
): Promise<void> {
  await transaction.execute(
    `UPDATE organ SET last_used_at = max(?, (SELECT coalesce(max(last_used_at), 0) + 1 FROM organ))
     WHERE id IN (SELECT value FROM json_each(?))`,
    [now, JSON.stringify(organIds)],
  );
}

export async function resetOrganOrder(transaction: SqlExecutor): Promise<void> {
  await transaction.execute('UPDATE organ SET last_used_at = NULL');
}
