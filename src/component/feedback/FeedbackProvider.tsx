import {
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { createObservable } from '../../utils/state/observable';
import { useObservable } from '../platform/useObservable';
import { announceMessage } from './announceMessage';
import { ChoiceDialog } from './ChoiceDialog';
import {
  type Feedback,
  type FeedbackStore,
  type Registry,
  StoreContext,
  updateRegistry,
  useFeedbackStore,
} from './feedbackStore';
import type { ToastContent } from './Toast';
import { ToastOutlet } from './ToastOutlet';

const BRIEF_TOAST_MS = 3500;
const EXTENDED_TOAST_MS = 10_000;

export const useFeedback: () => Feedback = useFeedbackStore;

function createFeedbackStore(): FeedbackStore {
  const toast = createObservable<ToastContent | null>(null);
  const dialog = createObservable<ReactNode>(null);
  let dialogCount = 0;
  const requestDialog: Feedback['requestDialog'] = renderDialog =>
    new Promise(resolve => {
      const content = renderDialog(value => {
        dialog.set(null);
        resolve(value);
      });
      // The key keeps a dialog that directly follows another from inheriting its state.
      dialog.set(<Fragment key={++dialogCount}>{content}</Fragment>);
    });
  const requestChoice: Feedback['requestChoice'] = request =>
    requestDialog(closeDialog => <ChoiceDialog {...request} onChoose={closeDialog} />);
  return {
    toast,
    dialog,
    outlets: createObservable<Registry<true>>(new Map()),
    insets: createObservable<Registry<number>>(new Map()),
    showToast: toast.set,
    dismissToast: () => toast.set(null),
    requestDialog,
    requestChoice,
    requestConfirmation: async ({ confirmLabel, isDestructive, ...request }) =>
      (await requestChoice({ ...request, choices: [{ value: true, label: confirmLabel, isDestructive }] })) === true,
  };
}

export function useIsDialogOpen(): boolean {
  const { dialog, outlets } = useFeedbackStore();
  const hasOutlet = useSyncExternalStore(outlets.subscribe, () => outlets.get().size > 0);
  return useObservable(dialog) !== null || hasOutlet;
}

/** Returns the `onLayout` handler of a footer that toasts must stay above. */
export function useToastInset(): (event: LayoutChangeEvent) => void {
  const { insets } = useFeedbackStore();
  const id = useId();
  useLayoutEffect(() => {
    updateRegistry(insets, id, 0);
    return () => updateRegistry(insets, id, null);
  }, [insets, id]);
  return ({ nativeEvent }) => {
    // A layout event can arrive after the footer has unmounted.
    if (insets.get().has(id)) updateRegistry(insets, id, nativeEvent.layout.height);
  };
}

function RequestedDialog(): ReactNode {
  return useObservable(useFeedbackStore().dialog);
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createFeedbackStore);
  const toast = useObservable(store.toast);

  useEffect(() => {
    if (!toast) return undefined;
    announceMessage(toast.message);
    const timeout = setTimeout(store.dismissToast, toast.action || toast.isError ? EXTENDED_TOAST_MS : BRIEF_TOAST_MS);
    return () => clearTimeout(timeout);
  }, [store, toast]);

  return (
    <StoreContext value={store}>
      {children}
      <ToastOutlet />
      <RequestedDialog />
    </StoreContext>
  );
}
