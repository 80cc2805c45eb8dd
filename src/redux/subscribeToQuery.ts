import type { Unsubscribe } from '../utils/device/types';
import { addListener, type UnknownAction } from '../utils/libraries/reduxToolkit';
import type { AppThunk, RootState } from './store';

interface QueryEndpoint<Data> {
  initiate(argument: void, options: { forceRefetch: boolean }): AppThunk<{ unsubscribe(): void }>;
  select(): (state: RootState) => { data?: Data };
  matchFulfilled(action: UnknownAction): boolean;
}

/**
 * Keeps a query loaded for work that has no screen, and calls `listener` after each load. An unchanged result is the
 * same object as before.
 */
export function subscribeToQuery<Data>(
  endpoint: QueryEndpoint<Data>,
  listener: (data: Data) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const selectQuery = endpoint.select();
    const removeListener = dispatch(
      addListener({ predicate: endpoint.matchFulfilled, effect: () => listener(selectQuery(getState()).data as Data) }),
    ) as unknown as Unsubscribe;
    const subscription = dispatch(endpoint.initiate(undefined, { forceRefetch: true }));
    return () => {
      removeListener();
      subscription.unsubscribe();
    };
  };
}
