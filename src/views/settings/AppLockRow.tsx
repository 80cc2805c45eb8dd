import type { ReactNode } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { SwitchRow } from '../../component/form/SwitchRow';
import { useAppDispatch } from '../../redux/hooks';
import { setAppLockEnabled } from '../../redux/settings/appLock';
import { useAction } from '../hooks/useAction';
import { useSettings } from './useSettings';

const NO_PASSCODE_MESSAGE = 'This phone has no passcode. Set one in the phone’s settings, then turn on app lock.';

export function AppLockRow(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { showToast } = useFeedback();

  async function changeAppLock(isOn: boolean): Promise<boolean> {
    const outcome = await dispatch(setAppLockEnabled(isOn));
    if (outcome === 'no-passcode') showToast({ message: NO_PASSCODE_MESSAGE, isError: true });
    return outcome === 'changed';
  }

  return (
    <SwitchRow
      label="App lock"
      description="Asks for your face, fingerprint or phone passcode each time Firn opens."
      isOn={useSettings().isAppLockEnabled}
      onChange={isOn => runAction(() => changeAppLock(isOn))}
    />
  );
}
