import type { ReactNode } from 'react';

import { LoadError, LoadingDelay, type QueryState, Spinner } from '../feedback/QueryResult';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

/** Replaces a screen until `query` has loaded. It is empty at first, so that a fast query mounts one screen and not two. */
export function LoadingScreen({
  query,
  ...headerProps
}: ScreenHeaderProps & { query: QueryState<unknown> }): ReactNode {
  const screen = (
    <Screen {...headerProps}>{query.isError ? <LoadError onRetry={query.refetch} /> : <Spinner isImmediate />}</Screen>
  );
  return query.isError ? screen : <LoadingDelay>{screen}</LoadingDelay>;
}
