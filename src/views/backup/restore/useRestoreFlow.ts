import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { OpenedFile, RestoreSession } from '../../../api/backup/restore/openRestoreSession';
import { useAppDispatch } from '../../../redux/hooks';
import { pickDocument } from '../../../redux/pickDocument';
import { openBackupFile, runRestore } from '../../../redux/backup/restoreTasks';
import { describeRestoreFailure } from '../../../utils/backup/failureMessages';
import { parseRecoveryCode } from '../../../utils/backup/recoveryCode';
import type { RestoreOptions, RestoreResult } from '../../../utils/backup/types';
import { useTask } from '../../hooks/useTask';

interface RestoreFlow {
  file: OpenedFile | undefined;
  result: RestoreResult | undefined;
  failureMessage: string | undefined;
  progressDialog: ReactNode;
  chooseFile(): void;
  closeFile(): void;
  submitCode(session: RestoreSession, text: string): void;
  restoreJournal(session: RestoreSession, options: RestoreOptions): void;
}

/** Holds the steps of a restore. A session's decrypted files are removed as soon as it is closed or unmounted. */
export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const { progressDialog, runTask } = useTask();
  const [file, setFile] = useState<OpenedFile>();
  const [result, setResult] = useState<RestoreResult>();
  const [failureMessage, setFailureMessage] = useState<string>();
  const isRunningRef = useRef(false);

  const openSession = file?.session;
  useEffect(() => () => void openSession?.dispose(), [openSession]);

  async function runStep(step: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailureMessage(undefined);
    await step().catch((error: unknown) => setFailureMessage(describeRestoreFailure(error)));
    isRunningRef.current = false;
  }

  return {
    file,
    result,
    failureMessage,
    progressDialog,
    chooseFile: () =>
      runStep(async () => {
        const picked = await dispatch(pickDocument());
        if (picked) setFile(await runTask('Checking the file', task => dispatch(openBackupFile(picked, task))));
      }),
    closeFile: () => runStep(async () => setFile(undefined)),
    submitCode: (session, text) =>
      runStep(async () => {
        const { code, error } = parseRecoveryCode(text);
        if (!code) return setFailureMessage(error);
        Keyboard.dismiss();
        const preview = await runTask('Opening the backup', task => session.loadPreview(code, task));
        if (preview) setFile({ session, preview });
      }),
    restoreJournal: (session, options) =>
      runStep(async () => {
        const outcome = await runTask('Restoring', task => dispatch(runRestore(session, options, task)));
        if (!outcome) return;
        setResult(outcome);
        setFile(undefined);
      }),
  };
}
