import type { ReactNode } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useGetDrugListsQuery } from '../../../redux/treatment/medicationEndpoints';
import type { RootScreenProps } from '../../routes/routeParams';
import { CoursesSection } from './CoursesSection';
import { CurrentMedicationsSection, StoppedMedicationsSection } from './MedicationSections';

export function TreatmentsScreen({ navigation }: RootScreenProps<'Treatments'>): ReactNode {
  const query = useGetDrugListsQuery(useToday());
  return (
    <Screen title="Meds & courses" onBack={navigation.goBack}>
      <QueryResult query={query}>
        {({ currentDrugs, hasSteroid }) => <CurrentMedicationsSection drugs={currentDrugs} hasSteroid={hasSteroid} />}
      </QueryResult>
      <CoursesSection />
      <StoppedMedicationsSection drugs={query.data?.stoppedDrugs ?? []} />
    </Screen>
  );
}
