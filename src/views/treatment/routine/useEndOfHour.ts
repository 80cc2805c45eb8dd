import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { MS_PER_MINUTE } from '../../../utils/date/localDate';
import { getCurrentRecordTime, getLocalTime } from '../../../utils/date/recordTime';
import type { LocalTime } from '../../../utils/date/types';

/** Returns the last minute of the current hour, such as `14:59`, so that its caller renders once an hour. */
export function useEndOfHour(): LocalTime {
  const { clock, device } = usePlatform();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, MS_PER_MINUTE);
      const unsubscribe = device.subscribeToLifecycle(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribeToClock, () => `${getLocalTime(getCurrentRecordTime(clock)).slice(0, 2)}:59`);
}
