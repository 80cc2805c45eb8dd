import { MS_PER_MINUTE } from '../../utils/date/localDate';
import type { Clock } from '../../utils/date/types';
import type { Device, Unsubscribe } from '../../utils/device/types';

/** Calls `listener` on each minute boundary and lifecycle change, which covers midnight and time zone changes. */
export function subscribeToClock(clock: Clock, device: Device, listener: () => void): Unsubscribe {
  const scheduleTick = (): ReturnType<typeof setTimeout> =>
    setTimeout(notifyListener, MS_PER_MINUTE - (clock.getNow() % MS_PER_MINUTE));
  let timeout = scheduleTick();
  function notifyListener(): void {
    clearTimeout(timeout);
    timeout = scheduleTick();
    listener();
  }
  const unsubscribe = device.subscribeToLifecycle(notifyListener);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
