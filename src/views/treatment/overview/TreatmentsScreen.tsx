import type { ReactNode } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useListCurrentLogsQuery } from '../../../redux/treatment/medicationEndpoints';
import { isMedicationStopped } from '../../../utils/treatment/medication/medicationStatus';
import type { RootScreenProps } from '../../routes/routeParams';
import { CoursesSection } from './CoursesSection';
import { CurrentMedicationsSection, StoppedMedicationsSection } from './MedicationSections';

export function TreatmentsScreen({ navigation }: RootScreenProps<'Treatments'>): ReactNode {
  const today = useToday();
  const query = useListCurrentLogsQuery(today);
  const stoppedLogs = query.data?.filter(log => isMedicationStopped(log, today)) ?? [];
  return (
    <Screen title="Meds & courses" onBack={navigation.goBack}>
      <QueryResult query={query}>
        {logs => <CurrentMedicationsSection logs={logs.filter(log => !stoppedLogs.includes(log))} />}
      </QueryResult>
      <CoursesSection />
      <StoppedMedicationsSection logs={stoppedLogs} />
    </Screen>
  );
}
