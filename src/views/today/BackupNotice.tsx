import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { useGetIsBackupOverdueQuery } from '../../redux/backup/backupEndpoints';
import { PreviousPhoneNotice } from '../app/firstLaunch/PreviousPhoneNotice';
import { useLastBackupText } from '../backup/useLastBackupText';
import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';

export function BackupNotice(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const updateSettings = useSettingsUpdate();
  const lastBackupText = useLastBackupText();
  const { data: isOverdue } = useGetIsBackupOverdueQuery(useToday(), { skip: !useIsTabSelected() });

  // A phone's own backup can carry the settings too, and the new phone then skips first launch.
  if (!isOverdue) return <PreviousPhoneNotice hasActions />;
  return (
    <Notice icon="shield" message={`${lastBackupText}. Your recent entries are only on this phone.`}>
      <Button variant="text" isCompact label="Back up" onPress={() => navigate('Backup')} />
      <Button
        variant="text"
        isCompact
        label="Dismiss"
        accessibleName="Dismiss backup reminder"
        onPress={() => updateSettings({ backupNoticeDismissedAt: clock.getNow() })}
      />
    </Notice>
  );
}
