import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { usePlatform } from '../../../component/platform/PlatformProvider';
import { startBackgroundTasks, startJournal } from '../../../redux/app/startup';
import { useAppDispatch } from '../../../redux/hooks';
import { reportError } from '../../../redux/settings/diagnostics';
import { JournalUnavailableScreen } from './JournalUnavailableScreen';

type StartupState = { status: 'starting' | 'ready' } | { status: 'failed'; error: unknown };

/** Renders `children` once the journal is open. Until then the native splash screen stays up. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { device } = usePlatform();
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const { status } = state;

  useEffect(() => {
    if (status === 'starting') {
      dispatch(startJournal()).then(
        () => setState({ status: 'ready' }),
        (error: unknown) => {
          dispatch(reportError(error));
          setState({ status: 'failed', error });
        },
      );
    } else {
      void device.hideSplashScreen();
    }
    return status === 'ready' ? dispatch(startBackgroundTasks()) : undefined;
  }, [device, dispatch, status]);

  if (state.status === 'failed') {
    return <JournalUnavailableScreen error={state.error} onRetry={() => setState({ status: 'starting' })} />;
  }
  return status === 'ready' && children;
}
