import { Fragment, type PropsWithChildren, type ReactNode, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '../layout/Flex';
import { createRequiredContext } from '../platform/createRequiredContext';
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
type RegistryUpdater<Value> = (update: (registry: Registry<Value>) => Registry<Value>) => void;

interface FeedbackControls extends Feedback {
  updateOutlets: RegistryUpdater<true>;
  updateInsets: RegistryUpdater<number>;
}

interface FeedbackState {
  toast: ToastContent | null;
  dialog: ReactNode;
  topOutletId: string | undefined;
  toastInset: number;
}

const [ControlsContext, useControls] = createRequiredContext<FeedbackControls>('FeedbackProvider');
const [StateContext, useFeedbackState] = createRequiredContext<FeedbackState>('FeedbackProvider');

export const useFeedback: () => Feedback = useControls;

/** Keeps `value` in a registry while the calling component is mounted and `value` is not null. Returns its id. */
function useRegistration<Value>(updateRegistry: RegistryUpdater<Value>, value: Value | null): string {
  const id = useId();
  useEffect(() => {
    if (value === null) return undefined;
    updateRegistry(registry => new Map(registry).set(id, value));
    return () => updateRegistry(registry => new Map([...registry].filter(([otherId]) => otherId !== id)));
  }, [id, value, updateRegistry]);
  return id;
}

export function useIsDialogOpen(): boolean {
  const { dialog, topOutletId } = useFeedbackState();
  return dialog !== null || topOutletId !== undefined;
}

/** Keeps toasts above a footer of `height` dp. */
export function useToastInset(height: number): void {
  useRegistration(useControls().updateInsets, height || null);
}

/** Renders the current toast and choice dialog if it is the topmost outlet. A dialog covers the root's, so it has its own. */
export function FeedbackOutlet({ isInOverlay = false }: { isInOverlay?: boolean }): ReactNode {
  const { updateOutlets, dismissToast } = useControls();
  const { toast, dialog, topOutletId, toastInset } = useFeedbackState();
  const id = useRegistration(updateOutlets, isInOverlay || null);
  const insets = useSafeAreaInsets();
  if (topOutletId !== (isInOverlay ? id : undefined)) return null;

  const position = isInOverlay
    ? { top: insets.top + 8 }
    : { bottom: Math.max(toastInset, insets.bottom + TAB_BAR_CLEARANCE) + 8 };
  return (
    <>
      {toast && (
        <ContentColumn style={[styles.toastLayer, position]}>
          <Toast {...toast} onDismiss={dismissToast} />
        </ContentColumn>
      )}
      {dialog}
    </>
  );
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [outlets, updateOutlets] = useState<Registry<true>>(new Map());
  const [insets, updateInsets] = useState<Registry<number>>(new Map());

  useEffect(() => {
    if (!toast) return undefined;
    announceMessage(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? EXTENDED_TOAST_MS : BRIEF_TOAST_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  const controls = useMemo((): FeedbackControls => {
    let dialogCount = 0;
    const requestDialog: Feedback['requestDialog'] = renderDialog =>
      new Promise(resolve => {
        const content = renderDialog(value => {
          setDialog(null);
          resolve(value);
        });
        // The key keeps a dialog that directly follows another from inheriting its state.
        setDialog(<Fragment key={++dialogCount}>{content}</Fragment>);
      });
    const requestChoice: Feedback['requestChoice'] = request =>
      requestDialog(closeDialog => <ChoiceDialog {...request} onChoose={closeDialog} />);
    return {
      showToast: setToast,
      dismissToast: () => setToast(null),
      requestDialog,
      requestChoice,
      requestConfirmation: async ({ confirmLabel, isDestructive, ...request }) =>
        (await requestChoice({ ...request, choices: [{ value: true, label: confirmLabel, isDestructive }] })) === true,
      updateOutlets,
      updateInsets,
    };
  }, []);

  const state = { toast, dialog, topOutletId: [...outlets.keys()].at(-1), toastInset: Math.max(0, ...insets.values()) };
  return (
    <ControlsContext value={controls}>
      <StateContext value={state}>
        {children}
        <FeedbackOutlet />
      </StateContext>
    </ControlsContext>
  );
}

const styles = StyleSheet.create({ toastLayer: { position: 'absolute', pointerEvents: 'box-none' } });
