import type { PropsWithChildren, ReactNode } from 'react';

import { LoadError, LoadingDelay, type QueryState, Spinner } from '../feedback/QueryResult';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

/**
 * Replaces a screen until `query` has loaded. It is empty at first, so that a fast query mounts one screen and not two.
 * `children` follow the message of a failure.
 */
export function LoadingScreen({
  query,
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps & { query: QueryState<unknown> }>): ReactNode {
  return query.isError ? (
    <Screen {...headerProps}>
      <LoadError onRetry={query.refetch} />
      {children}
    </Screen>
  ) : (
    <LoadingDelay>
      <Screen {...headerProps}>
        <Spinner isImmediate />
      </Screen>
    </LoadingDelay>
  );
}
