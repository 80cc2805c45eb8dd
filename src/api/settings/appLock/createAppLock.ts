import { MS_PER_MINUTE } from '../../../utils/date/localDate';
import type { Instant } from '../../../utils/date/types';
import type { LifecycleState, Unsubscribe } from '../../../utils/device/types';
import type { JournalContext } from '../../JournalContext';
import { verifyOwner } from './verifyOwner';

/** The user can leave Firn from inside a system dialog, so a dialog defers the lock for at most this long. */
export const SYSTEM_DIALOG_TIMEOUT_MS = 3 * MS_PER_MINUTE;

/** While `suspended`, the journal is hidden behind a system dialog and returns without a prompt. */
export type AppLockStatus = 'unlocked' | 'suspended' | 'locked';

export interface AppLock {
  /** Locks on each move to the background, and prompts once on each return. */
  subscribeToLifecycle(): Unsubscribe;
  requestUnlock(): Promise<void>;
}

export function createAppLock(
  context: JournalContext,
  initialStatus: AppLockStatus,
  onStatusChange: (status: AppLockStatus) => void,
): AppLock {
  const { clock, device, isSystemDialogOpen } = context;
  let status = initialStatus;
  let shouldPrompt = status === 'locked';
  let isPrompting = false;
  let suspendedAt: Instant = 0;

  function setStatus(nextStatus: AppLockStatus): void {
    status = nextStatus;
    shouldPrompt = status === 'locked';
    onStatusChange(status);
  }

  async function requestUnlock(): Promise<void> {
    if (isPrompting) return;
    isPrompting = true;
    shouldPrompt = false;
    const isOwner = await verifyOwner(context, 'Unlock Firn');
    isPrompting = false;
    if (!isOwner) return;
    // Android can deliver the result while its passcode screen still has Firn in the background.
    suspendedAt = clock.getNow();
    setStatus(device.getLifecycleState() === 'background' ? 'suspended' : 'unlocked');
  }

  function handleBackground(): void {
    if (isPrompting || status === 'suspended') return;
    suspendedAt = clock.getNow();
    setStatus(status === 'unlocked' && isSystemDialogOpen() ? 'suspended' : 'locked');
  }

  function handleForeground(): void {
    if (status === 'suspended') {
      const elapsedMs = Math.abs(clock.getNow() - suspendedAt);
      setStatus(elapsedMs <= SYSTEM_DIALOG_TIMEOUT_MS ? 'unlocked' : 'locked');
    }
    if (shouldPrompt) void requestUnlock();
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (state === 'background') handleBackground();
    else if (state === 'active') handleForeground();
  }

  return {
    requestUnlock,
    subscribeToLifecycle() {
      if (device.getLifecycleState() === 'active') handleForeground();
      return device.subscribeToLifecycle(handleLifecycleState);
    },
  };
}
