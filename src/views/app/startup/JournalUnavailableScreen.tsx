import { type ReactNode, useState } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { MessageScreen } from '../../../component/layout/MessageScreen';
import { Text } from '../../../component/theme/Text';
import { shareJournalFiles, type StartupErrorCode } from '../../../redux/app/journalRecovery';
import { useAppDispatch } from '../../../redux/hooks';
import { reportError } from '../../../redux/settings/diagnostics';

type UnavailabilityCode = Exclude<StartupErrorCode, 'damaged'>;

const TEXTS_BY_ERROR_CODE: Record<UnavailabilityCode, { title: string; message: string }> = {
  'newer-schema': {
    title: 'This journal needs a newer Firn',
    message: 'It was last opened by a newer version. Nothing has been changed. Update Firn, then open it again.',
  },
  'incomplete-deletion': {
    title: 'Deleting has not finished',
    message: 'Some of your data is still on this phone. Try again. If that fails, restart the phone and open Firn.',
  },
  unreadable: {
    title: 'Your journal could not be opened',
    message:
      'Nothing has been deleted. Check that the phone has free space, restart it and try again. Removing Firn erases the journal, so keep a copy of the file first.',
  },
};

export function JournalUnavailableScreen({
  errorCode,
  onRetry,
}: {
  errorCode: UnavailabilityCode;
  onRetry(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [shareStatus, setShareStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isSharing = shareStatus === 'pending';

  function shareFiles(): void {
    setShareStatus('pending');
    dispatch(shareJournalFiles()).then(
      () => setShareStatus('idle'),
      (error: unknown) => {
        dispatch(reportError(error));
        setShareStatus('failed');
      },
    );
  }

  return (
    <MessageScreen icon="circle-alert" {...TEXTS_BY_ERROR_CODE[errorCode]}>
      {shareStatus === 'failed' && (
        <Notice isError message="Could not share the file. Check that the phone has free space, then try again." />
      )}
      <Button label="Try again" isDisabled={isSharing} onPress={onRetry} />
      {errorCode !== 'incomplete-deletion' && (
        <>
          <Button
            variant="secondary"
            label={isSharing ? 'Preparing the file…' : 'Share journal file'}
            icon="share"
            isDisabled={isSharing}
            onPress={shareFiles}
          />
          <Text variant="secondary" align="center">
            The file holds your whole journal and is not encrypted.
          </Text>
        </>
      )}
    </MessageScreen>
  );
}
