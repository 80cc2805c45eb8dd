import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { AppLockStatus } from '../../../api/settings/appLock/createAppLock';
import { Concealable, CoverContext } from '../../../component/feedback/Concealable';
import { useAppDispatch } from '../../../redux/hooks';
import { connectAppLock } from '../../../redux/settings/appLock';
import { useSettings } from '../useSettings';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { isAppLockEnabled } = useSettings();
  const [status, setStatus] = useState<AppLockStatus>(isAppLockEnabled ? 'locked' : 'unlocked');
  const [appLock] = useState(() => dispatch(connectAppLock(status, setStatus)));
  const isConcealed = status !== 'unlocked';

  // A lock that is switched off while the journal is concealed must still reveal it on return.
  const isActive = isAppLockEnabled || isConcealed;
  useEffect(() => (isActive ? appLock.subscribeToLifecycle() : undefined), [appLock, isActive]);

  useEffect(() => {
    // The keyboard's suggestions repeat what was typed.
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  const cover = isConcealed ? <LockScreen isLocked={status === 'locked'} onUnlock={appLock.requestUnlock} /> : null;
  return (
    <CoverContext value={cover}>
      <Concealable>{children}</Concealable>
    </CoverContext>
  );
}
