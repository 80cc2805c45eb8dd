import type { ReactNode } from 'react';

import type { RootScreenProps } from '../../routes/routeParams';
import { DeleteAllDataForm } from './DeleteAllDataForm';

export function DeleteAllDataScreen({ navigation }: RootScreenProps<'DeleteAllData'>): ReactNode {
  return <DeleteAllDataForm onBack={navigation.goBack} onBackUp={() => navigation.navigate('Backup')} />;
}
