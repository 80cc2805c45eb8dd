import type { DatePrecision, EventKind, HealthEvent } from '../../../utils/care/event/types';
import type { DateRange } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import { excludeFutureLocalDates } from '../../database/timeColumns';

const OLDEST_FIRST = 'ORDER BY start_date, id';

type EventRow = {
  id: string;
  kind: EventKind;
  title: string;
  date_precision: DatePrecision;
  start_date: string;
  end_date: string | null;
  note: string;
};

export const eventRepository = createRecordRepository<HealthEvent, EventRow>({
  table: 'health_event',
  toRow: ({ id, kind, title, datePrecision, startDate, endDate, note }) => ({
    id,
    kind,
    title,
    date_precision: datePrecision,
    start_date: startDate,
    end_date: endDate,
    note,
  }),
  fromRow: ({ id, kind, title, date_precision, start_date, end_date, note }) => ({
    id,
    kind,
    title,
    datePrecision: date_precision,
    startDate: start_date,
    endDate: end_date,
    note,
  }),
});

/** Returns the events that overlap `range`, or every event without it, oldest first. */
export function listEvents(executor: SqlExecutor, range?: DateRange): Promise<HealthEvent[]> {
  if (!range) return eventRepository.selectRecords(executor, OLDEST_FIRST);
  const clauses = `WHERE (end_date IS NULL OR end_date >= ?) AND start_date <= ? ${OLDEST_FIRST}`;
  return eventRepository.selectRecords(executor, clauses, [range.startDate, range.endDate]);
}

/** Returns every event but the future-dated ones, oldest first. */
export function listStartedEvents(executor: SqlExecutor): Promise<HealthEvent[]> {
  const condition = excludeFutureLocalDates(executor, 'start_date');
  return eventRepository.selectRecords(executor, `WHERE ${condition} ${OLDEST_FIRST}`);
}

export function listOngoingEvents(executor: SqlExecutor): Promise<HealthEvent[]> {
  return eventRepository.selectRecords(executor, `WHERE end_date IS NULL ${OLDEST_FIRST}`);
}
