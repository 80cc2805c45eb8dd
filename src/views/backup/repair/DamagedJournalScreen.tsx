import { type ReactNode, useState } from 'react';

import { FeedbackProvider } from '../../../component/feedback/FeedbackProvider';
import { Notice } from '../../../component/feedback/Notice';
import { ProgressBar } from '../../../component/feedback/ProgressDialog';
import { Button } from '../../../component/form/Button';
import { MessageScreen } from '../../../component/layout/MessageScreen';
import { applyAppLock } from '../../../redux/app/journalRecovery';
import { runRepair } from '../../../redux/backup/repairEndpoints';
import { useAppDispatch } from '../../../redux/hooks';
import { reportError } from '../../../redux/settings/diagnostics';
import { createObservable } from '../../../utils/state/observable';
import { useRestart } from '../../app/startup/RestartableStoreProvider';
import { DeleteAllDataForm } from '../../settings/deletion/DeleteAllDataForm';

/** Replaces the whole app from the moment that damage is met until it is repaired. */
export function DamagedJournalScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const restartApp = useRestart();
  const [status, setStatus] = useState<'idle' | 'repairing' | 'failed' | 'deleting'>('idle');
  const [progress] = useState(() => createObservable(0));

  function startRepair(): void {
    setStatus('repairing');
    dispatch(runRepair({ onProgress: progress.set })).then(restartApp, (error: unknown) => {
      dispatch(reportError(error));
      setStatus('failed');
    });
  }

  async function openDeletion(): Promise<void> {
    if (await dispatch(applyAppLock('Delete all data'))) setStatus('deleting');
  }

  if (status === 'deleting') {
    return (
      <FeedbackProvider>
        <DeleteAllDataForm onBack={() => setStatus('idle')} />
      </FeedbackProvider>
    );
  }
  return (
    <MessageScreen
      icon="wrench"
      title="Your journal is damaged"
      message="Firn can copy everything readable into a new journal. This deletes nothing, and a backup can then bring back the rest."
    >
      {status === 'failed' && (
        <Notice
          isError
          message="Could not finish the repair. Nothing more was lost. Check that the phone has free space, then try again."
        />
      )}
      {status === 'repairing' ? (
        <ProgressBar label="Repairing" progress={progress} />
      ) : (
        <>
          <Button label="Repair journal" onPress={startRepair} />
          <Button variant="text" label="Delete all data" onPress={openDeletion} />
        </>
      )}
    </MessageScreen>
  );
}
