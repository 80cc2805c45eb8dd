import type { LocalDate } from '../../../utils/date/types';
import { createEmptyDayLogDraft, type DayLogBase, type DayLogDraft } from '../../../utils/logging/dayLog/dayLogDraft';
import { getDayLogId } from '../../../utils/logging/dayLog/dayLogIds';
import { createDayLogRows } from '../../../utils/logging/dayLog/dayLogRows';
import { getRatingTime } from '../../../utils/logging/dayLog/dayLogTime';
import { orderOrgans } from '../../../utils/logging/entry/organOrder';
import type { OrganId } from '../../../utils/logging/entry/organs';
import type { SqlExecutor } from '../../database/Database';
import { listUsedOrganIds } from '../catalog/organRepository';
import { symptomRepository } from '../catalog/symptomRepository';
import { selectEntries } from '../entry/entryRepository';
import { getLatestMmrc } from '../entry/getLatestMmrc';
import { dayLogDraftStore } from './dayLogDraftStore';
import { dayLogRepository } from './dayLogRepository';
import { listSymptomHistories } from './listSymptomHistories';

export interface DayLogFormData extends DayLogBase {
  /** The unsaved changes of an earlier form, or an empty draft. */
  initialDraft: DayLogDraft;
  orderedOrganIds: OrganId[];
}

async function getPreviousLogDate(executor: SqlExecutor, date: LocalDate): Promise<LocalDate | null> {
  const row = await executor.queryRow<{ local_date: LocalDate | null }>(
    `SELECT max(local_date) AS local_date FROM (
       SELECT max(local_date) AS local_date FROM day_log WHERE local_date < ?
       UNION ALL SELECT max(local_date) FROM symptom_free_day WHERE local_date < ?)`,
    [date, date],
  );
  return row?.local_date ?? null;
}

async function loadDraft(executor: SqlExecutor, date: LocalDate): Promise<DayLogDraft> {
  const draft = await dayLogDraftStore.getDraft(executor, date);
  if (!draft) return createEmptyDayLogDraft(date);
  // A restore can have merged a symptom of the draft into another.
  const currentIds = await symptomRepository.mapCurrentIds(executor);
  const entries = Object.entries(draft.changesBySymptomId).map(
    ([id, changes]) => [currentIds.get(id) ?? id, changes] as const,
  );
  return { ...draft, changesBySymptomId: Object.fromEntries(entries) };
}

export async function loadDayLogForm(executor: SqlExecutor, date: LocalDate): Promise<DayLogFormData> {
  const storedLog = await dayLogRepository.getById(executor, getDayLogId(date));
  const rows = createDayLogRows({
    date,
    isStored: storedLog !== null,
    previousLogDate: await getPreviousLogDate(executor, date),
    histories: await listSymptomHistories(executor, date),
    entries: await selectEntries(executor, 'WHERE local_date = ? ORDER BY severity DESC, occurred_at DESC, id', [date]),
  });
  return {
    date,
    storedLog,
    rows,
    latestMmrc: await getLatestMmrc(executor, getRatingTime(date, storedLog?.time, executor.clock)),
    initialDraft: await loadDraft(executor, date),
    orderedOrganIds: orderOrgans(await listUsedOrganIds(executor)),
  };
}
