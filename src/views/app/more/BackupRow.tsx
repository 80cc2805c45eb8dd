import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { useLastBackupText } from '../../backup/useLastBackupText';

export function BackupRow(): ReactNode {
  const { navigate } = useNavigation();
  const subtitle = useLastBackupText();
  return <ListRow icon={ShieldCheck} title="Backup & restore" subtitle={subtitle} onPress={() => navigate('Backup')} />;
}
