import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';

import type { AppLockStatus } from '../../api/appLock/createAppLock';
import { IsConcealedContext } from '../../component/feedback/Overlay';
import { Fill } from '../../component/layout/Flex';
import { connectAppLock } from '../../redux/appLock';
import { useAppDispatch } from '../../redux/hooks';
import { useSettings } from '../hooks/useSettings';
import { LockScreen } from './LockScreen';

// On iOS, `display: none` would destroy the native views, with their scroll positions.
const JournalLayer = styled(Fill)<{ inert: boolean }>`
  opacity: ${({ inert }) => (inert ? 0 : 1)};
`;

/** Hides `children` while the app is locked. They stay mounted, so that an open form keeps its input. */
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

  return (
    <IsConcealedContext value={isConcealed}>
      <JournalLayer inert={isConcealed} aria-hidden={isConcealed} collapsable={false}>
        {children}
      </JournalLayer>
      {isConcealed && <LockScreen isLocked={status === 'locked'} onUnlock={appLock.requestUnlock} />}
    </IsConcealedContext>
  );
}
