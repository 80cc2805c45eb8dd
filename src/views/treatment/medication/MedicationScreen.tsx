import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useListCurrentLogsQuery } from '../../../redux/treatment/medicationEndpoints';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import type { RootScreenProps } from '../../routes/routeParams';
import { DoseHistorySection } from './DoseHistorySection';
import { IntakeSection } from './IntakeSection';
import { MedicationSummary } from './MedicationSummary';

export function MedicationScreen({ navigation, route }: RootScreenProps<'Medication'>): ReactNode {
  const { medicationId } = route.params;
  const query = useListCurrentLogsQuery(useToday());
  const getDeletion = useRecordDeletion();
  const log = query.data?.find(({ medication }) => medication.id === medicationId);
  const isDeleted = query.isSuccess && !log;

  // The medication can be deleted here or in its edit form.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [navigation, isDeleted]),
  );

  return (
    <Screen title="Medication" onBack={navigation.goBack}>
      <QueryResult query={query}>
        {() =>
          log && (
            <>
              <MedicationSummary log={log} />
              <IntakeSection log={log} />
              <DoseHistorySection medication={log.medication} />
              <DeleteButton deletion={getDeletion('medication', medicationId)} onDeleted={() => undefined} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
