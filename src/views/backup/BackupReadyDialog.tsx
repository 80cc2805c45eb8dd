import type { ReactNode } from 'react';

import type { JournalArchive } from '../../api/backup/createArchives';
import { Dialog } from '../../component/feedback/Dialog';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Button } from '../../component/form/Button';
import { ListCard } from '../../component/layout/Card';
import { EqualColumns } from '../../component/layout/EqualColumns';
import { ListRow } from '../../component/layout/ListRow';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { deliverArchive, type DeliveryMethod, recordBackup } from '../../redux/backup/archiveTasks';
import { useAppDispatch } from '../../redux/hooks';
import { formatByteSize } from '../../utils/backup/formatByteSize';
import { joinDetails } from '../../utils/text/format';
import { useAction } from '../hooks/useAction';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function BackupReadyDialog({ backup, onClose }: { backup: JournalArchive; onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { requestChoice } = useFeedback();
  const { device } = usePlatform();

  async function deliverBackup(method: DeliveryMethod): Promise<boolean> {
    const isCompleted = await dispatch(deliverArchive(backup, method));
    // On Android the outcome is the receiving app's result code, which says nothing about delivery.
    const isDelivered =
      method === 'share' && device.operatingSystem === 'android'
        ? await requestChoice({
            title: 'Did the backup leave this phone?',
            message:
              'Firn cannot tell whether the other app sent or stored it. It counts as your last backup only if it did.',
            choices: [{ value: true, label: 'Yes, it was sent' }],
            isNeutral: true,
            cancelLabel: 'No, or not sure',
          })
        : isCompleted;
    if (isDelivered) await dispatch(recordBackup(backup));
    return Boolean(isDelivered);
  }

  async function deliverFile(method: DeliveryMethod): Promise<void> {
    const isDelivered = await runAction(() => deliverBackup(method), {
      successMessage: method === 'save' ? 'Backup saved' : 'Backup shared',
      failureMessage: `Could not ${method} the backup. Try again, or choose another place.`,
      event: 'shared',
    });
    if (isDelivered) onClose();
  }

  return (
    <Dialog
      title="Your backup is ready"
      onClose={onClose}
      footer={
        <EqualColumns>
          <Button variant="secondary" label="Share" icon="share" onPress={() => deliverFile('share')} />
          <Button label="Save file" icon="download" onPress={() => deliverFile('save')} />
        </EqualColumns>
      }
    >
      <ListCard>
        <ListRow
          icon="file-lock"
          title={backup.name}
          subtitle={joinDetails([formatByteSize(backup.sizeBytes), 'Encrypted and checked'])}
        />
      </ListCard>
      <MissingPhotosNotice count={backup.missingPhotoCount} />
      <Text>Keep it somewhere other than this phone, such as a computer, a USB drive or your own cloud storage.</Text>
    </Dialog>
  );
}
