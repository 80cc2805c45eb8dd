import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { classifyStartupError, type StartupErrorCode } from '../../../redux/app/journalRecovery';
import { startBackgroundTasks, startJournal } from '../../../redux/app/startup';
import { subscribeToDamage } from '../../../redux/backup/repairEndpoints';
import { useAppDispatch } from '../../../redux/hooks';
import { reportError } from '../../../redux/settings/diagnostics';
import { DamagedJournalScreen } from '../../backup/repair/DamagedJournalScreen';
import { JournalUnavailableScreen } from './JournalUnavailableScreen';

type StartupState = { status: 'starting' | 'ready' } | { status: 'failed'; errorCode: StartupErrorCode };

/** Renders `children` while the journal is open and undamaged. Until it opens, the native splash screen stays up. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = usePlatform();
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const { status } = state;

  useEffect(() => {
    if (status === 'starting') {
      dispatch(startJournal()).then(
        // Loading Today can have revealed damage.
        () => setState(previous => (previous.status === 'starting' ? { status: 'ready' } : previous)),
        (error: unknown) => {
          dispatch(reportError(error));
          setState({ status: 'failed', errorCode: classifyStartupError(error) });
        },
      );
    } else {
      void device.hideSplashScreen();
    }
    return status === 'ready' ? dispatch(startBackgroundTasks()) : undefined;
  }, [device, dispatch, status]);

  useEffect(() => dispatch(subscribeToDamage(() => setState({ status: 'failed', errorCode: 'damaged' }))), [dispatch]);

  if (state.status === 'failed') {
    if (state.errorCode === 'damaged') return <DamagedJournalScreen />;
    return <JournalUnavailableScreen errorCode={state.errorCode} onRetry={() => setState({ status: 'starting' })} />;
  }
  return status === 'ready' && children;
}
