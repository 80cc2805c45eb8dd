import type { ReactNode } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useListMedicationSeriesQuery } from '../../../redux/treatment/medicationEndpoints';
import { isSeriesStopped } from '../../../utils/treatment/medication/seriesStatus';
import type { RootScreenProps } from '../../routes/routeParams';
import { CoursesSection } from './CoursesSection';
import { CurrentMedicationsSection, StoppedMedicationsSection } from './MedicationSections';

export function TreatmentsScreen({ navigation }: RootScreenProps<'Treatments'>): ReactNode {
  const today = useToday();
  const query = useListMedicationSeriesQuery(today);
  const stoppedSeries = query.data?.filter(series => isSeriesStopped(series, today)) ?? [];
  return (
    <Screen title="Meds & courses" onBack={navigation.goBack}>
      <QueryResult query={query}>
        {allSeries => (
          <CurrentMedicationsSection seriesList={allSeries.filter(series => !stoppedSeries.includes(series))} />
        )}
      </QueryResult>
      <CoursesSection />
      <StoppedMedicationsSection seriesList={stoppedSeries} />
    </Screen>
  );
}
