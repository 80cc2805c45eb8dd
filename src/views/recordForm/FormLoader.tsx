import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { LoadError, LoadingDelay, type QueryState, Spinner } from '../../component/feedback/QueryResult';
import { Screen } from '../../component/layout/Screen';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data> & { isFetching: boolean; isUninitialized: boolean };
  /** `data` is undefined if the query is skipped, as for a new record. */
  children(data: Data | undefined): ReactNode;
}

interface FormFallbackProps {
  title: string;
  isError: boolean;
  onRetry(): void;
}

/** Replaces a form that is not loaded. It is empty at first, because the form would mount the screen a second time. */
export function FormFallback({ title, isError, onRetry }: FormFallbackProps): ReactNode {
  const screen = (
    <Screen title={title} onCancel={useNavigation().goBack}>
      {isError ? <LoadError onRetry={onRetry} /> : <Spinner isImmediate />}
    </Screen>
  );
  return isError ? screen : <LoadingDelay>{screen}</LoadingDelay>;
}

/** Renders a form with the first up-to-date result of `query`. Later results are ignored, so they cannot reset it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const [loaded, setLoaded] = useState<{ data: Data | undefined } | null>(null);
  if (loaded) return children(loaded.data);
  if (query.isUninitialized || !(query.isFetching || query.isError)) setLoaded({ data: query.data });
  return <FormFallback title={title} isError={query.isError} onRetry={query.refetch} />;
}
