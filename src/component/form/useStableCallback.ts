import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler that never changes and calls the latest `callback`, for a memoized child. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...values: Arguments) => Result,
): (...values: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}
