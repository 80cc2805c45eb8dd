import { compareDates } from '../../../utils/date/localDate';
import { getLocalTime } from '../../../utils/date/recordTime';
import type { LocalDate, LocalTime } from '../../../utils/date/types';
import type { TimedRecord } from '../../../utils/record/types';
import type { SqlExecutor } from '../../database/Database';
import type { JournalContext } from '../../JournalContext';
import { dayLogDraftStore } from '../dayLog/dayLogDraftStore';
import { listDrafts } from '../entry/draftRepository';
import { runEntryTransaction } from '../entry/runEntryTransaction';
import { fssDraftStore } from '../fss/fssDraftStore';

export interface DraftSummary {
  kind: 'day-log' | 'entry' | 'fss';
  id: string;
  /** Absent for an entry without a symptom. */
  title?: string;
  date: LocalDate;
  time: LocalTime | null;
}

function summarizeTimedDraft(kind: DraftSummary['kind'], { id, time }: TimedRecord, title?: string): DraftSummary {
  return { kind, id, title, date: time.localDate, time: getLocalTime(time) };
}

/** Returns the drafts of every form, latest day first. */
export async function listDraftSummaries(executor: SqlExecutor): Promise<DraftSummary[]> {
  // Usually there is none, and launch then evaluates no form's schema.
  const firstRow = await executor.queryRow(
    'SELECT content FROM form_draft UNION ALL SELECT content FROM entry_draft LIMIT 1',
  );
  if (!firstRow) return [];
  const dayLogDrafts = await dayLogDraftStore.listDrafts(executor);
  return [
    ...dayLogDrafts.map(({ date }): DraftSummary => ({
      kind: 'day-log',
      id: date,
      title: 'Day log',
      date,
      time: null,
    })),
    ...(await listDrafts(executor)).map(draft => summarizeTimedDraft('entry', draft, draft.symptom?.name)),
    ...(await fssDraftStore.listDrafts(executor)).map(draft => summarizeTimedDraft('fss', draft, 'FSS check-in')),
  ].sort((left, right) => compareDates(right.date, left.date));
}

export function discardDraft(context: JournalContext, { kind, id }: DraftSummary): Promise<void> {
  switch (kind) {
    case 'day-log':
      return dayLogDraftStore.setDraft(context.database, id, null);
    case 'entry':
      return runEntryTransaction(context, id);
    case 'fss':
      return fssDraftStore.setDraft(context.database, id, null);
  }
}
