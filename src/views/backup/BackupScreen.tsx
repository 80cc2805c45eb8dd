import type { ReactNode } from 'react';

import { QueryResult } from '../../component/feedback/QueryResult';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Screen } from '../../component/layout/Screen';
import { Text } from '../../component/theme/Text';
import { useGetRecoveryCodeQuery } from '../../redux/backup/backupEndpoints';
import type { RootScreenProps } from '../routes/routeParams';
import { BackupSection } from './BackupSection';
import { DamagedCopySection } from './repair/DamagedCopySection';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  const recoveryCodeQuery = useGetRecoveryCodeQuery();
  return (
    <Screen title="Backup & restore" onBack={navigation.goBack}>
      <QueryResult query={recoveryCodeQuery}>{recoveryCode => <BackupSection {...recoveryCode} />}</QueryResult>
      <ListCard>
        <ListRow
          icon="archive-restore"
          title="Restore a backup"
          accessibleName="Restore a backup"
          subtitle="Adds what this phone is missing"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
      <Text variant="secondary">
        You do not need Firn to read a backup. On a computer, open it in 7-Zip or Keka with your recovery code, typed
        exactly as shown.
      </Text>
      <DamagedCopySection />
    </Screen>
  );
}
