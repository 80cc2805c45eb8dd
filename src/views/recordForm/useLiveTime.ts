import { useState } from 'react';

import { usePlatform } from '../../component/platform/PlatformProvider';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import type { RecordTime } from '../../utils/date/types';
import { useClockTick } from '../hooks/useClockTick';

interface LiveValues<Values> {
  /** As of the last minute boundary or return to the app. */
  values: Values;
  getCurrentValues(): Values;
}

/** If `isEnabled`, replaces `editedValues.time` by the present for as long as it is that of `initialValues`. */
export function useLiveTime<Values extends object>(
  editedValues: Values,
  initialValues: Values,
  isEnabled = false,
): LiveValues<Values> {
  const { clock } = usePlatform();
  const [tickTime, setTickTime] = useState<RecordTime | null>(null);
  const isLive =
    isEnabled && 'time' in editedValues && 'time' in initialValues && editedValues.time === initialValues.time;
  const applyTime = (time: RecordTime | null): Values => (isLive && time ? { ...editedValues, time } : editedValues);
  useClockTick(() => {
    if (isLive) setTickTime(getCurrentRecordTime(clock));
  });
  return { values: applyTime(tickTime), getCurrentValues: () => applyTime(getCurrentRecordTime(clock)) };
}
