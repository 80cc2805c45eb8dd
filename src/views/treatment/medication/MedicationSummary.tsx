import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { capitalizeFirstLetter, joinDetails } from '../../../utils/text/format';
import { describeFrequency } from '../../../utils/treatment/medication/describeSchedule';
import {
  describeMedicationStatus,
  getCurrentPeriod,
  isMedicationStopped,
} from '../../../utils/treatment/medication/medicationStatus';
import type { MedicationLog } from '../../../utils/treatment/medication/types';
import { StopMedicationDialog } from './StopMedicationDialog';

export function MedicationSummary({ log }: { log: MedicationLog }): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  const period = getCurrentPeriod(log, today);
  const isStopped = isMedicationStopped(log, today);
  const regimen = joinDetails([period.dose, capitalizeFirstLetter(describeFrequency(period))]);

  return (
    <Card gap={16}>
      <Column gap={4}>
        <Text variant="figure" role="heading">
          {log.medication.name}
        </Text>
        {regimen ? <Text>{regimen}</Text> : null}
        <Text variant="secondary">{describeMedicationStatus(log, today, formatDate)}</Text>
      </Column>
      <Column>
        <Button
          isCompact
          label={isStopped ? 'Start again' : 'Change dose'}
          onPress={() => navigate('MedicationForm', { medicationId: log.medication.id })}
        />
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label="Edit"
            onPress={() => navigate('MedicationForm', { medicationId: log.medication.id, periodId: period.id })}
          />
          {!isStopped && (
            <Button variant="secondary" isCompact label="Stop" onPress={() => setIsStopDialogOpen(true)} />
          )}
        </EqualColumns>
      </Column>
      {isStopDialogOpen && <StopMedicationDialog log={log} onClose={() => setIsStopDialogOpen(false)} />}
    </Card>
  );
}
