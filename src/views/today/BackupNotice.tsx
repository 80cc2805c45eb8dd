import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { PreviousPhoneNotice } from '../app/firstLaunch/PreviousPhoneNotice';
import { useLastBackupText } from '../backup/useLastBackupText';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import { useTodayValue } from './useTodayValue';

function OverdueBackupNotice(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const updateSettings = useSettingsUpdate();
  const lastBackupText = useLastBackupText();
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

export function BackupNotice(): ReactNode {
  const isBackupOverdue = useTodayValue('isBackupOverdue');
  // A phone's own backup can carry the settings too, and the new phone then skips first launch.
  const isOnPreviousPhone = useTodayValue('isOnPreviousPhone');
  return isBackupOverdue ? <OverdueBackupNotice /> : isOnPreviousPhone && <PreviousPhoneNotice hasActions />;
}
