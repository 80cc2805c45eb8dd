import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../layout/Flex';
import { useObservable } from '../platform/useObservable';
import { updateRegistry, useFeedbackStore } from './feedbackStore';
import { Toast, type ToastContent } from './Toast';

const TAB_BAR_CLEARANCE = 68;

function ToastLayer({ toast, isInOverlay }: { toast: ToastContent; isInOverlay: boolean }): ReactNode {
  const { dialog, insets, dismissToast } = useFeedbackStore();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = useSyncExternalStore(insets.subscribe, () =>
    Math.max(bottom + TAB_BAR_CLEARANCE, ...insets.get().values()),
  );
  // Undo would change the records that an open question is about.
  const action = useObservable(dialog) ? undefined : toast.action;
  return (
    <ContentColumn style={[styles.toastLayer, isInOverlay ? { top: top + 8 } : { bottom: clearance + 8 }]}>
      <Toast {...toast} action={action} onDismiss={dismissToast} />
    </ContentColumn>
  );
}

/** Renders the current toast if it is the topmost outlet. An overlay covers the root's outlet, so each has its own. */
export function ToastOutlet({ isInOverlay = false }: { isInOverlay?: boolean }): ReactNode {
  const { outlets, ...store } = useFeedbackStore();
  const toast = useObservable(store.toast);
  const id = useId();
  useEffect(() => {
    if (!isInOverlay) return undefined;
    updateRegistry(outlets, id, true);
    return () => updateRegistry(outlets, id, null);
  }, [outlets, id, isInOverlay]);
  const visibleToast = useSyncExternalStore(outlets.subscribe, () =>
    [...outlets.get().keys()].at(-1) === (isInOverlay ? id : undefined) ? toast : null,
  );
  return visibleToast && <ToastLayer toast={visibleToast} isInOverlay={isInOverlay} />;
}

const styles = StyleSheet.create({ toastLayer: { position: 'absolute', pointerEvents: 'box-none' } });
