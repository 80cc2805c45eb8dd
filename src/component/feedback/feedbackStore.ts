import type { ReactNode } from 'react';

import type { Observable } from '../../utils/state/observable';
import { createRequiredContext } from '../platform/createRequiredContext';
import type { ChoiceRequest } from './ChoiceDialog';
import type { ToastContent } from './Toast';

interface ConfirmationRequest extends Omit<ChoiceRequest<true>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(toast: ToastContent): void;
  dismissToast(): void;
  /** Shows the result of `renderDialog` until it calls `closeDialog`, and resolves to that value. */
  requestDialog<Value>(renderDialog: (closeDialog: (value: Value | null) => void) => ReactNode): Promise<Value | null>;
  /** Resolves to the chosen value, or null if the user cancels. */
  requestChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

/** Values by the id of the mounted component that registered them, in order of registration. */
export type Registry<Value> = ReadonlyMap<string, Value>;

/** Each part is an observable, because a new context value would make React visit every mounted screen. */
export interface FeedbackStore extends Feedback {
  toast: Observable<ToastContent | null>;
  dialog: Observable<ReactNode>;
  outlets: Observable<Registry<true>>;
  insets: Observable<Registry<number>>;
}

export const [StoreContext, useFeedbackStore] = createRequiredContext<FeedbackStore>('FeedbackProvider');

/** Sets the value of `id`, or removes it if `value` is null. */
export function updateRegistry<Value>(registry: Observable<Registry<Value>>, id: string, value: Value | null): void {
  const values = new Map(registry.get());
  if (value === null) values.delete(id);
  else values.set(id, value);
  registry.set(values);
}
