import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { MS_PER_MINUTE } from '../../../utils/date/localDate';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { isOvernight } from '../../../utils/treatment/medication/overnight';

export function useIsOvernight(): boolean {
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
  return useSyncExternalStore(subscribeToClock, () => isOvernight(getCurrentRecordTime(clock)));
}
