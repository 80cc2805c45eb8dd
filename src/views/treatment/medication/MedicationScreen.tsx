import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import {
  useDeleteMedicationSeriesMutation,
  useListMedicationSeriesQuery,
} from '../../../redux/treatment/medicationEndpoints';
import { SERIES_DELETION_TEXT } from '../../../utils/treatment/medication/deletionTexts';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import type { RootScreenProps } from '../../routes/routeParams';
import { DoseHistorySection } from './DoseHistorySection';
import { IntakeSection } from './IntakeSection';
import { MedicationSummary } from './MedicationSummary';

export function MedicationScreen({ navigation, route }: RootScreenProps<'Medication'>): ReactNode {
  const { seriesId } = route.params;
  const query = useListMedicationSeriesQuery(useToday());
  const [deleteSeries] = useDeleteMedicationSeriesMutation();
  const series = query.data?.find(({ id }) => id === seriesId);
  const shouldClose = useIsFocused() && query.isSuccess && !series;

  // The medication can be deleted here or in its edit form.
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  return (
    <Screen title="Medication" onBack={navigation.goBack}>
      <QueryResult query={query}>
        {() =>
          series && (
            <>
              <MedicationSummary series={series} />
              <IntakeSection series={series} />
              <DoseHistorySection series={series} />
              <DeleteButton
                deletion={{ ...SERIES_DELETION_TEXT, deleteRecord: () => deleteSeries(seriesId).unwrap() }}
                onDeleted={() => undefined}
              />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
