import type { SqlExecutor } from '../api/database/Database';
import type { JournalContext } from '../api/JournalContext';
import type { Instant } from '../utils/date/types';
import {
  type BaseQueryApi,
  buildCreateApi,
  coreModule,
  fakeBaseQuery,
  miniSerializeError,
  reactHooksModule,
  type SerializedError,
  type UnknownAction,
  useDispatch,
  type UseSelector,
  useStore,
} from '../utils/libraries/reduxToolkit';
import type { AppThunk } from './store';
import { useResultSelector } from './useResultSelector';

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({ hooks: { useDispatch, useStore, useSelector: useResultSelector as UseSelector } }),
);

/** Every query provides this one tag and every write invalidates it, so no endpoint lists what it affects. */
const TAGS = ['Journal'] as const;

/** The cache of what is on screen. Each feature injects its endpoints from its own directory. */
export const journalApi = createApi({
  reducerPath: 'journalApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: TAGS,
  endpoints: () => ({}),
});

export type Operation<Argument, Result> = (context: JournalContext, argument: Argument) => Promise<Result>;

interface Endpoint<Argument, Result> {
  queryFn(argument: Argument, api: BaseQueryApi): Promise<{ data: Result } | { error: SerializedError }>;
}

type QueryEndpoint<Argument, Result> = Endpoint<Argument, Result> & { providesTags: typeof TAGS };

/** Reloads every subscribed query. A thunk that writes without a mutation dispatches it. */
export function invalidateQueries(): UnknownAction {
  return journalApi.util.invalidateTags([...TAGS]);
}

/**
 * Immer visits every object in a result, except below a frozen one. A reload copies the root and keeps the unchanged
 * properties, so those are frozen too.
 */
function freezeResult<Result>(result: Result): Result {
  Object.values(result ?? {}).forEach(Object.freeze);
  return Object.freeze(result);
}

/** Defines a query that no write reloads. A rejection becomes a serialized error that keeps its `name` and `code`. */
export function defineStaticQuery<Argument, Result>(
  operation: Operation<Argument, Result>,
): Endpoint<Argument, Result> {
  return {
    queryFn: async (argument, { extra }) => {
      const context = extra as JournalContext;
      try {
        return { data: freezeResult(await operation(context, argument)) };
      } catch (error) {
        const serializedError = miniSerializeError(error);
        context.errorReporter.reportError(serializedError);
        return { error: serializedError };
      }
    },
  };
}

export function defineQuery<Argument, Result>(operation: Operation<Argument, Result>): QueryEndpoint<Argument, Result> {
  return { ...defineStaticQuery(operation), providesTags: TAGS };
}

/** A write as a thunk creator. RTK Query's own mutations would keep a state that renders each form twice more. */
export type Mutation<Argument, Result> = (argument: Argument) => AppThunk<Promise<Result>>;

/** Defines a write that logs its failure, and reloads the queries whether or not it succeeds. */
export function defineMutation<Argument = void, Result = void>(
  operation: Operation<Argument, Result>,
): Mutation<Argument, Result> {
  return argument => async (dispatch, _getState, context) => {
    try {
      return await operation(context, argument);
    } catch (error) {
      context.errorReporter.reportError(error);
      throw error;
    } finally {
      dispatch(invalidateQueries());
    }
  };
}

/** Defines a mutation that runs `operation` in one transaction. */
export function defineTransaction<Argument = void, Result = void>(
  operation: (transaction: SqlExecutor, argument: Argument, now: Instant) => Promise<Result>,
): Mutation<Argument, Result> {
  return defineMutation(({ database, clock }, argument: Argument) =>
    database.runTransaction(transaction => operation(transaction, argument, clock.getNow())),
  );
}
