import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../form/Button';
import { EmptyState } from './EmptyState';

const SPINNER_DELAY_MS = 300;

export interface QueryState<Data> {
  data?: Data;
  isError: boolean;
  refetch(): unknown;
}

/** Mounts `children` only after a delay, because most local queries finish within a frame. */
export function LoadingDelay({ children }: PropsWithChildren): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isVisible && children;
}

export function Spinner({ isImmediate }: { isImmediate?: boolean }): ReactNode {
  const { colors } = useTheme();
  const indicator = (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={{ margin: 32 }} />
  );
  return isImmediate ? indicator : <LoadingDelay>{indicator}</LoadingDelay>;
}

export function LoadError({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <EmptyState icon="circle-alert" title="This could not be loaded." message="Your journal has not been changed.">
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryResult<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.isError) return <LoadError onRetry={query.refetch} />;
  return query.data === undefined ? <Spinner /> : children(query.data);
}
