import { type ReactNode, useState } from 'react';

import { useToday } from '../../../component/platform/PlatformProvider';
import { useListCurrentLogsQuery } from '../../../redux/treatment/medicationEndpoints';
import {
  startNewMedication,
  startNextPeriod,
  startPeriodEdit,
} from '../../../utils/treatment/medication/medicationEdit';
import type { MedicationLog } from '../../../utils/treatment/medication/types';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootParams, RootScreenProps } from '../../routes/routeParams';
import { MedicationForm } from './MedicationForm';

function LoadedForm({ logs, params }: { logs: MedicationLog[]; params: RootParams['MedicationForm'] }): ReactNode {
  const today = useToday();
  const [edit] = useState(() => {
    const log = logs.find(({ medication }) => medication.id === params?.medicationId);
    if (!log) return startNewMedication(today);
    return params?.periodId ? startPeriodEdit(log, params.periodId) : startNextPeriod(log, today);
  });
  return <MedicationForm edit={edit} otherLogs={logs.filter(log => log !== edit.log)} />;
}

export function MedicationFormScreen({ route }: RootScreenProps<'MedicationForm'>): ReactNode {
  const query = useListCurrentLogsQuery(useToday());
  return (
    <FormLoader title="Medication" query={query}>
      {logs => logs && <LoadedForm logs={logs} params={route.params} />}
    </FormLoader>
  );
}
