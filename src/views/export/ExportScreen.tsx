import { type ReactNode, useState } from 'react';

import type { ExportScope } from '../../api/export/loadExportForm';
import { LoadingScreen } from '../../component/layout/LoadingScreen';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetExportFormQuery } from '../../redux/export/exportEndpoints';
import type { RootScreenProps } from '../routes/routeParams';
import { ExportEverythingSection } from './ExportEverythingSection';
import { ExportForm } from './ExportForm';

function ExportLoader({ visitId, onBack }: { visitId?: string; onBack(): void }): ReactNode {
  const [scope, setScope] = useState<ExportScope>({ selection: null, photoIds: null });
  const query = useGetExportFormQuery({ ...scope, today: useToday(), visitId });
  if (!query.data) {
    return (
      <LoadingScreen title="Export" query={query} onBack={onBack}>
        <ExportEverythingSection />
      </LoadingScreen>
    );
  }
  return <ExportForm query={{ ...query, data: query.data }} scope={scope} onScopeChange={setScope} />;
}

export function ExportScreen({ navigation, route: { params } }: RootScreenProps<'Export'>): ReactNode {
  return <ExportLoader key={params?.visitId} visitId={params?.visitId} onBack={navigation.goBack} />;
}
