import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { useLastBackupText } from '../../backup/useLastBackupText';

export function BackupRow(): ReactNode {
  const { navigate } = useNavigation();
  const subtitle = useLastBackupText();
  return (
    <ListRow icon="shield-check" title="Backup & restore" subtitle={subtitle} onPress={() => navigate('Backup')} />
  );
}
