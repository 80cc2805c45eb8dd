import { type ReactNode, useEffect, useRef, useState } from 'react';

import type { OpenedFile, RestoreSession } from '../../../api/backup/restore/openRestoreSession';
import {
  closeBackupFile,
  openBackupFile,
  runRestore,
  unlockBackupFile,
  updateRestorePreview,
} from '../../../redux/backup/restoreTasks';
import { useAppDispatch } from '../../../redux/hooks';
import { pickDocument } from '../../../redux/pickDocument';
import { describeRestoreFailure } from '../../../utils/backup/failureMessages';
import { parseRecoveryCode } from '../../../utils/backup/recoveryCode';
import type { RestoreChoices, RestorePreview, RestoreResult } from '../../../utils/backup/types';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useTask } from '../../hooks/useTask';

interface RestoreFlow {
  file: OpenedFile | undefined;
  result: RestoreResult | undefined;
  failureMessage: string | undefined;
  progressDialog: ReactNode;
  chooseFile(): void;
  closeFile(): void;
  submitCode(session: RestoreSession, text: string): void;
  changeChoices(session: RestoreSession, choices: RestoreChoices): void;
  restoreJournal(session: RestoreSession, preview: RestorePreview): void;
}

/** Holds the steps of a restore. A session's decrypted files are removed as soon as it is closed or unmounted. */
export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const { progressDialog, failureMessage, setFailureMessage, runTask } = useTask(describeRestoreFailure);
  const [file, setFile] = useState<OpenedFile>();
  const [result, setResult] = useState<RestoreResult>();

  const latestChoicesRef = useRef<RestoreChoices>(null);

  async function changeChoices(session: RestoreSession, choices: RestoreChoices): Promise<void> {
    latestChoicesRef.current = choices;
    try {
      const preview = await dispatch(updateRestorePreview(session, choices));
      if (latestChoicesRef.current === choices)
        setFile(current => (current?.session === session ? { session, preview } : current));
    } catch (error) {
      reportError(error);
      setFailureMessage(describeRestoreFailure(error));
    }
  }

  const openSession = file?.session;
  useEffect(() => openSession && (() => void dispatch(closeBackupFile(openSession))), [dispatch, openSession]);

  return {
    file,
    result,
    failureMessage,
    progressDialog,
    chooseFile: () =>
      runTask(async runWithProgress => {
        const picked = await dispatch(pickDocument());
        if (picked) setFile(await runWithProgress('Checking the file', task => dispatch(openBackupFile(picked, task))));
      }),
    closeFile: () => runTask(async () => setFile(undefined)),
    submitCode: (session, text) =>
      runTask(async runWithProgress => {
        const { code, error } = parseRecoveryCode(text);
        if (!code) return setFailureMessage(error);
        const preview = await runWithProgress('Opening the backup', task =>
          dispatch(unlockBackupFile(session, code, task)),
        );
        setFile({ session, preview });
      }),
    changeChoices,
    restoreJournal: async (session, preview) => {
      const hasFailed = await runTask(async runWithProgress => {
        setResult(await runWithProgress('Restoring', task => dispatch(runRestore(session, preview, task))));
        setFile(undefined);
      });
      if (hasFailed) await changeChoices(session, preview.choices);
    },
  };
}
