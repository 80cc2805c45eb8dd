import { memo, type ReactNode, useState } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { deliverArchive, runFullExport } from '../../redux/backup/archiveTasks';
import { useAppDispatch } from '../../redux/hooks';
import { describeArchivingFailure } from '../../utils/backup/failureMessages';
import { MissingPhotosNotice } from '../backup/MissingPhotosNotice';
import { useAction } from '../hooks/useAction';
import { useTask } from '../hooks/useTask';

export const ExportEverythingSection = memo(function ExportEverythingSection(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const { progressDialog, failureMessage, runTask } = useTask(error => describeArchivingFailure(error, 'export'));
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  function exportEverything(): Promise<unknown> {
    return runTask(async runWithProgress => {
      const archive = await runWithProgress('Exporting everything', task => dispatch(runFullExport(task)));
      setMissingPhotoCount(archive.missingPhotoCount);
      await runAction(() => dispatch(deliverArchive(archive, 'share')), {
        failureMessage: 'Could not share the export. Try again.',
        event: 'shared',
      });
    });
  }

  return (
    <Section title="Your whole journal">
      <Card>
        <Text variant="control">
          One zip with every record as CSV files, your photos and Firn’s own database. It is not encrypted, so anyone
          who has the file can read it.
        </Text>
        {failureMessage && <Notice isError message={failureMessage} />}
        <MissingPhotosNotice count={missingPhotoCount} />
        <Button variant="secondary" label="Export everything" icon="package" onPress={exportEverything} />
      </Card>
      {progressDialog}
    </Section>
  );
});
