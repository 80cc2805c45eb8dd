import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { Notice } from '../../../component/feedback/Notice';
import { RestoreStep, type RestoreStepProps } from './RestoreStep';

export function ChooseFileStep({
  failureMessage,
  onBack,
  onChoose,
}: RestoreStepProps & { onChoose(): void }): ReactNode {
  return (
    <RestoreStep actionLabel="Choose file" onAction={onChoose} onBack={onBack}>
      {failureMessage && <Notice isError message={failureMessage} />}
      <EmptyState
        icon="archive-restore"
        title="Choose your backup file"
        message="Its name starts with “firn-backup”. A file from “Export everything” works too. You will see what it holds before anything changes."
      />
    </RestoreStep>
  );
}
