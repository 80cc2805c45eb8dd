import type { ReactNode } from 'react';

import { LoadError, Spinner } from '../../component/feedback/QueryResult';
import { Screen } from '../../component/layout/Screen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetExportSetupQuery } from '../../redux/export/exportEndpoints';
import type { RootScreenProps } from '../routes/routeParams';
import { ExportForm } from './ExportForm';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactNode {
  const {
    data: setup,
    isError,
    refetch,
  } = useGetExportSetupQuery({ today: useToday(), visitId: route.params?.visitId });
  if (setup) return <ExportForm key={setup.visit?.id} setup={setup} />;
  return (
    <Screen title="Export" onBack={navigation.goBack}>
      {isError ? <LoadError onRetry={refetch} /> : <Spinner />}
    </Screen>
  );
}
