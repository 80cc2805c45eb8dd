import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch } from './hooks';
import type { Operation } from './journalApi';

interface FormQuery<Data> {
  /** While another argument loads, it is still that of the previous one. */
  data?: Data;
  isError: boolean;
  /** True until the present argument has a result. */
  isFetching: boolean;
  /** Never rejects. */
  refetch(): Promise<void>;
}

/**
 * Loads the values that a form starts from, again only when `argument` changes by identity. It bypasses the cache, so
 * the result is never stale, and no write reloads it.
 */
export function useFormData<Argument, Data extends object>(
  operation: Operation<Argument, Data>,
  argument: Argument,
): FormQuery<Data> {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{ argument: Argument; data?: Data }>();
  const latestRequestRef = useRef<Promise<unknown>>(null);

  const refetch = useCallback(async () => {
    const request = dispatch((_dispatch, _getState, context) =>
      operation(context, argument).catch((error: unknown) => void context.errorReporter.reportError(error)),
    );
    latestRequestRef.current = request;
    const data = await request;
    if (latestRequestRef.current === request) setResult({ argument, data });
  }, [argument, dispatch, operation]);
  useEffect(() => void refetch(), [refetch]);

  const isFetching = !result || result.argument !== argument;
  return { data: result?.data, isError: !isFetching && !result.data, isFetching, refetch };
}
