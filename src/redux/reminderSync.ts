import type { Unsubscribe } from '../utils/device/types';
import type { AppThunk } from './store';

export function startReminderSync(): AppThunk<Unsubscribe> {
  return () => () => undefined;
}
