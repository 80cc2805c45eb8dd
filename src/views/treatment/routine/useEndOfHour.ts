import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { subscribeToClock } from '../../../component/platform/subscribeToClock';
import { getCurrentRecordTime, getLocalTime } from '../../../utils/date/recordTime';
import type { LocalTime } from '../../../utils/date/types';

/** Returns the last minute of the current hour, such as `14:59`, so that its caller renders once an hour. */
export function useEndOfHour(): LocalTime {
  const { clock, device } = usePlatform();
  const subscribe = useCallback((listener: () => void) => subscribeToClock(clock, device, listener), [clock, device]);
  return useSyncExternalStore(subscribe, () => `${getLocalTime(getCurrentRecordTime(clock)).slice(0, 2)}:59`);
}
