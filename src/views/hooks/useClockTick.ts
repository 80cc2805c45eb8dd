import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../../component/platform/PlatformProvider';
import { subscribeToClock } from '../../component/platform/subscribeToClock';

/** Calls the latest `onTick` on each minute boundary and each return to the app. */
export function useClockTick(onTick: () => void): void {
  const { clock, device } = usePlatform();
  const handleTick = useEffectEvent(onTick);
  useEffect(() => subscribeToClock(clock, device, () => handleTick()), [clock, device]);
}
