import type { Unsubscribe } from '../utils/device/types';
import type { AppThunk } from './store';

export function startWatchSync(): AppThunk<Unsubscribe> {
  return () => () => undefined;
}
