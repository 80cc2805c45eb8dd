import { type ReactNode, useState } from 'react';

import type { JournalArchive } from '../../api/backup/createArchives';
import { EmptyState } from '../../component/feedback/EmptyState';
import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { runBackup } from '../../redux/backup/archiveTasks';
import { confirmRecoveryCodeMutation, type RecoveryCodeState } from '../../redux/backup/backupEndpoints';
import { useAppDispatch, useMutation } from '../../redux/hooks';
import { describeArchivingFailure } from '../../utils/backup/failureMessages';
import { useAction } from '../hooks/useAction';
import { useTask } from '../hooks/useTask';
import { BackupReadyDialog } from './BackupReadyDialog';
import { RecoveryCodeDialog } from './RecoveryCodeDialog';
import { useLastBackupText } from './useLastBackupText';

export function BackupSection({ code, isConfirmed }: RecoveryCodeState): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const lastBackupText = useLastBackupText();
  const { progressDialog, failureMessage, runTask } = useTask(error => describeArchivingFailure(error, 'backup'));
  const confirmCode = useMutation(confirmRecoveryCodeMutation);
  const [isCodeShown, setIsCodeShown] = useState(false);
  const [backup, setBackup] = useState<JournalArchive>();
  const showCode = (): void => setIsCodeShown(true);
  const hideCode = (): void => setIsCodeShown(false);

  function startBackup(): Promise<unknown> {
    return runTask(async runWithProgress =>
      setBackup(await runWithProgress('Backing up', task => dispatch(runBackup(code, task)))),
    );
  }

  async function confirmCodeAndBackUp(): Promise<void> {
    if (!(await runAction(() => confirmCode(code)))) return;
    hideCode();
    await startBackup();
  }

  return (
    <>
      <Card style={{ paddingTop: 0, paddingBottom: 0 }}>
        <EmptyState
          icon="shield-check"
          title={lastBackupText}
          message="One encrypted file with every record and photo, in case this phone is lost."
        >
          {failureMessage && <Notice isError message={failureMessage} />}
          <Button label="Back up now" onPress={isConfirmed ? startBackup : showCode} />
          {isConfirmed && <Button variant="secondary" label="Show recovery code" icon="key-round" onPress={showCode} />}
        </EmptyState>
      </Card>
      {isCodeShown && (
        <RecoveryCodeDialog
          code={code}
          confirmLabel={isConfirmed ? 'Done' : 'I have kept my code'}
          onConfirm={isConfirmed ? hideCode : confirmCodeAndBackUp}
          onClose={hideCode}
        />
      )}
      {progressDialog}
      {backup && <BackupReadyDialog backup={backup} onClose={() => setBackup(undefined)} />}
    </>
  );
}
