import { useSelector } from '../utils/libraries/reduxToolkit';

const REQUEST_METADATA_KEYS = new Set([
  'endpointName',
  'originalArgs',
  'requestId',
  'startedSeq',
  'startedTimeStamp',
  'fulfilledTimeStamp',
]);

type Result = Record<string, unknown>;

function isSameResult(previous: Result, next: Result): boolean {
  return Object.keys({ ...previous, ...next }).every(
    key => Object.is(previous[key], next[key]) || REQUEST_METADATA_KEYS.has(key),
  );
}

/**
 * The `useSelector` of RTK Query's hooks. A result's `REQUEST_METADATA_KEYS` cause no render, and so can be stale.
 * Otherwise every screen would render again just because its query has started.
 */
export function useResultSelector(selectResult: (state: unknown) => Result): Result {
  return useSelector(selectResult, isSameResult);
}
