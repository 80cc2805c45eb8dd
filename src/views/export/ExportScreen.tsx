import type { ReactNode } from 'react';

import { LoadingScreen } from '../../component/layout/LoadingScreen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetExportSetupQuery } from '../../redux/export/exportEndpoints';
import type { RootScreenProps } from '../routes/routeParams';
import { ExportForm } from './ExportForm';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactNode {
  const query = useGetExportSetupQuery({ today: useToday(), visitId: route.params?.visitId });
  if (query.data) return <ExportForm key={query.data.visit?.id} setup={query.data} />;
  return <LoadingScreen title="Export" query={query} onBack={navigation.goBack} />;
}
