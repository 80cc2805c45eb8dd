import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';

import type { JournalContext } from '../../../api/JournalContext';
import { createRequiredContext } from '../../../component/platform/createRequiredContext';
import { createStore } from '../../../redux/store';
import { Provider as StoreProvider } from '../../../utils/libraries/reduxToolkit';

const [RestartContext, useRestart] = createRequiredContext<() => void>('RestartableStoreProvider');

export { useRestart };

/**
 * Provides the Redux store. A restart replaces the store and mounts `children` afresh, which repeats startup and its
 * background tasks, so that no cached query, draft or pending Undo outlives "Delete all data".
 */
export function RestartableStoreProvider({
  context,
  children,
}: PropsWithChildren<{ context: JournalContext }>): ReactNode {
  const [{ store, restartCount }, setState] = useState(() => ({ store: createStore(context), restartCount: 0 }));
  const restartApp = useCallback(
    () => setState(previous => ({ store: createStore(context), restartCount: previous.restartCount + 1 })),
    [context],
  );
  return (
    <RestartContext value={restartApp}>
      <StoreProvider key={restartCount} store={store}>
        {children}
      </StoreProvider>
    </RestartContext>
  );
}
