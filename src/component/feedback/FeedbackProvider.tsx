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
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createObservable, type Observable } from '../../utils/state/observable';
import { ContentColumn } from '../layout/Flex';
import { createRequiredContext } from '../platform/createRequiredContext';
import { useObservable } from '../platform/useObservable';
import { announceMessage } from './announceMessage';
import { ChoiceDialog, type ChoiceRequest } from './ChoiceDialog';
import { Toast, type ToastContent } from './Toast';

const BRIEF_TOAST_MS = 3500;
const EXTENDED_TOAST_MS = 10_000;
const TAB_BAR_CLEARANCE = 68;

interface ConfirmationRequest extends Omit<ChoiceRequest<true>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Feedback {
  showToast(toast: ToastContent): void;
  dismissToast(): void;
  /**
   * Shows the result of `renderDialog` until it calls `closeDialog`, and resolves to that value.
   * Build the content from `Overlay` and `Sheet`: a `Dialog` has an outlet, which would render it again.
   */
  requestDialog<Value>(renderDialog: (closeDialog: (value: Value | null) => void) => ReactNode): Promise<Value | null>;
  /** Resolves to the chosen value, or null if the user cancels. */
  requestChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

/** Values by the id of the mounted component that registered them, in order of registration. */
type Registry<Value> = ReadonlyMap<string, Value>;

/** Each part is an observable, because a new context value would make React visit every mounted screen. */
interface FeedbackStore extends Feedback {
  toast: Observable<ToastContent | null>;
  dialog: Observable<ReactNode>;
  outlets: Observable<Registry<true>>;
  insets: Observable<Registry<number>>;
}

const [StoreContext, useFeedbackStore] = createRequiredContext<FeedbackStore>('FeedbackProvider');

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

/** Sets the value of `id`, or removes it if `value` is null. */
function updateRegistry<Value>(registry: Observable<Registry<Value>>, id: string, value: Value | null): void {
  const values = new Map(registry.get());
  if (value === null) values.delete(id);
  else values.set(id, value);
  registry.set(values);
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

function ToastLayer({ toast, isInOverlay }: { toast: ToastContent; isInOverlay: boolean }): ReactNode {
  const { insets, dismissToast } = useFeedbackStore();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = useSyncExternalStore(insets.subscribe, () =>
    Math.max(bottom + TAB_BAR_CLEARANCE, ...insets.get().values()),
  );
  return (
    <ContentColumn style={[styles.toastLayer, isInOverlay ? { top: top + 8 } : { bottom: clearance + 8 }]}>
      <Toast {...toast} onDismiss={dismissToast} />
    </ContentColumn>
  );
}

/** Renders the current toast and choice dialog if it is the topmost outlet. A dialog covers the root's, so it has its own. */
export function FeedbackOutlet({ isInOverlay = false }: { isInOverlay?: boolean }): ReactNode {
  const { outlets, ...store } = useFeedbackStore();
  const toast = useObservable(store.toast);
  const dialog = useObservable(store.dialog);
  const id = useId();
  useEffect(() => {
    if (!isInOverlay) return undefined;
    updateRegistry(outlets, id, true);
    return () => updateRegistry(outlets, id, null);
  }, [outlets, id, isInOverlay]);
  const isActive = useSyncExternalStore(
    outlets.subscribe,
    () => (toast ?? dialog) !== null && [...outlets.get().keys()].at(-1) === (isInOverlay ? id : undefined),
  );
  return (
    isActive && (
      <>
        {toast && <ToastLayer toast={toast} isInOverlay={isInOverlay} />}
        {dialog}
      </>
    )
  );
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
      <FeedbackOutlet />
    </StoreContext>
  );
}

const styles = StyleSheet.create({ toastLayer: { position: 'absolute', pointerEvents: 'box-none' } });
