import { useCallback, useMemo, useState } from 'react';

import { usePlatform } from '../../component/platform/PlatformProvider';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import type { RecordTime } from '../../utils/date/types';
import { useClockTick } from '../hooks/useClockTick';

/** The initial values of a new record that follow the clock until the user sets them. */
export interface LiveOptions<Values> {
  /** True if `time` starts at the present. */
  isTimeLive?: boolean;
  /** The key of a date that starts at today. */
  liveDateKey?: NoInfer<keyof Values>;
}

interface LiveValues<Values> {
  /** As of the last minute boundary or return to the app. */
  values: Values;
  getCurrentValues(): Values;
}

/** Returns `initialValues` moved to the present, with the user's `changes` applied. */
export function useLiveValues<Values extends object>(
  initialValues: Values,
  changes: Partial<Values> | null,
  { isTimeLive, liveDateKey }: LiveOptions<Values>,
): LiveValues<Values> {
  const { clock } = usePlatform();
  const [tickTime, setTickTime] = useState<RecordTime | null>(null);
  useClockTick(() => {
    if (isTimeLive || liveDateKey) setTickTime(getCurrentRecordTime(clock));
  });
  const getValuesAt = useCallback(
    (time: RecordTime | null): Values => ({
      ...initialValues,
      ...(time && isTimeLive && { time }),
      ...(time && liveDateKey && { [liveDateKey]: time.localDate }),
      ...changes,
    }),
    [changes, initialValues, isTimeLive, liveDateKey],
  );
  const values = useMemo(() => getValuesAt(tickTime), [getValuesAt, tickTime]);
  return { values, getCurrentValues: () => getValuesAt(getCurrentRecordTime(clock)) };
}
