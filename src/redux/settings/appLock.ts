import { type AppLock, type AppLockStatus, createAppLock } from '../../api/settings/appLock/createAppLock';
import { verifyOwner } from '../../api/settings/appLock/verifyOwner';
import type { AppThunk } from '../store';
import { updateSettingsMutation } from './settingsEndpoints';

export function connectAppLock(
  initialStatus: AppLockStatus,
  onStatusChange: (status: AppLockStatus) => void,
): AppThunk<AppLock> {
  return (_dispatch, _getState, context) => createAppLock(context, initialStatus, onStatusChange);
}

/** Both directions need the owner, so that someone who is handed the open app cannot remove the lock. */
export function setAppLockEnabled(isEnabled: boolean): AppThunk<Promise<'changed' | 'cancelled' | 'no-passcode'>> {
  return async (dispatch, _getState, context) => {
    if (isEnabled && !(await context.authenticator.isDeviceSecure())) return 'no-passcode';
    if (!(await verifyOwner(context, isEnabled ? 'Turn on app lock' : 'Turn off app lock'))) return 'cancelled';
    await dispatch(updateSettingsMutation({ isAppLockEnabled: isEnabled }));
    return 'changed';
  };
}
