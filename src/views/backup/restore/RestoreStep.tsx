import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Screen } from '../../../component/layout/Screen';

export interface RestoreStepProps {
  failureMessage: string | undefined;
  onBack(): void;
}

/** The frame that the steps of a restore share: one title, and one pinned action. */
export function RestoreStep({
  actionLabel,
  onAction,
  onBack,
  isActionDisabled,
  invalidSubmitCount,
  children,
}: PropsWithChildren<{
  actionLabel: string;
  onAction(): void;
  onBack(): void;
  isActionDisabled?: boolean;
  invalidSubmitCount?: number;
}>): ReactNode {
  return (
    <Screen
      title="Restore a backup"
      onBack={onBack}
      invalidSubmitCount={invalidSubmitCount}
      footer={<Button label={actionLabel} isDisabled={isActionDisabled} onPress={onAction} />}
    >
      {children}
    </Screen>
  );
}
