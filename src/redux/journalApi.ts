import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { SqlExecutor } from '../api/database/Database';
import type { JournalContext } from '../api/JournalContext';
import type { Instant } from '../utils/date/types';

/** The tags of the records that History lists and the charts draw. */
export const RECORD_TAGS = ['Entry', 'SymptomFreeDay', 'Fss', 'FatigueRating', 'Dose', 'Intake', 'TestResult'] as const;

/** Every tag of data that is stored in the journal. Restore and import invalidate them all. */
export const JOURNAL_TAGS = [
  ...RECORD_TAGS,
  'Symptom',
  'Trigger',
  'Draft',
  'Course',
  'Medication',
  'Visit',
  'TestMeasure',
  'Property',
] as const;

/** The cache of what is on screen. Each resource injects its endpoints from its own file in `endpoints/`. */
export const journalApi = createApi({
  reducerPath: 'journalApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: [...JOURNAL_TAGS, 'Settings', 'Reminders', 'Watch', 'Backup'],
  endpoints: () => ({}),
});

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: SerializedError }>;

/** Adapts `operation` to a `queryFn`. A rejection becomes a serialized error that keeps its `name` and `code`. */
export function createQueryFn<Argument, Result>(
  operation: (context: JournalContext, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra }) => {
    try {
      // RTK Query rejects `data: undefined`, so a void operation yields null.
      return { data: ((await operation(extra as JournalContext, argument)) ?? null) as Result };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

/** Adapts `operation` to a `queryFn` that runs it in one transaction. */
export function createTransactionFn<Argument, Result>(
  operation: (transaction: SqlExecutor, argument: Argument, now: Instant) => Promise<Result>,
): QueryFn<Argument, Result> {
  return createQueryFn(({ database, clock }, argument: Argument) =>
    database.runTransaction(transaction => operation(transaction, argument, clock.getNow())),
  );
}
