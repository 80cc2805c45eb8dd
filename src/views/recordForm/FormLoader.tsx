import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { QueryState } from '../../component/feedback/QueryResult';
import { LoadingScreen } from '../../component/layout/LoadingScreen';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data> & { isFetching: boolean; isUninitialized?: boolean };
  /** `data` is undefined if the query is skipped, as for a new record. */
  children(data: Data | undefined): ReactNode;
}

/** Renders a form with the first up-to-date result of `query`. Later results are ignored, so they cannot reset it. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const navigation = useNavigation();
  const [loaded, setLoaded] = useState<{ data: Data | undefined } | null>(null);
  if (loaded) return children(loaded.data);
  if (query.isUninitialized || !(query.isFetching || query.isError)) setLoaded({ data: query.data });
  return <LoadingScreen title={title} query={query} onCancel={navigation.goBack} />;
}
