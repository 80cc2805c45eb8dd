import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { joinDetails } from '../../../utils/text/format';
import { describeSeriesStatus, getCurrentRow, isSeriesStopped } from '../../../utils/treatment/medication/seriesStatus';
import type { MedicationSeries } from '../../../utils/treatment/medication/types';
import { StopMedicationDialog } from './StopMedicationDialog';

export function MedicationSummary({ series }: { series: MedicationSeries }): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  const row = getCurrentRow(series, today);
  const isStopped = isSeriesStopped(series, today);
  const regimen = joinDetails([row.dose, row.frequency]);

  return (
    <Card $gap={16}>
      <Column $gap={4}>
        <Text variant="figure" role="heading">
          {series.name}
        </Text>
        {regimen ? <Text>{regimen}</Text> : null}
        <Text variant="secondary">{describeSeriesStatus(series, today, formatDate)}</Text>
      </Column>
      <Column>
        <Button
          isCompact
          label={isStopped ? 'Start again' : 'Change dose'}
          onPress={() => navigate('MedicationForm', { seriesId: series.id })}
        />
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label="Edit"
            onPress={() => navigate('MedicationForm', { seriesId: series.id, medicationId: row.id })}
          />
          {!isStopped && (
            <Button variant="secondary" isCompact label="Stop" onPress={() => setIsStopDialogOpen(true)} />
          )}
        </EqualColumns>
      </Column>
      {isStopDialogOpen && <StopMedicationDialog series={series} onClose={() => setIsStopDialogOpen(false)} />}
    </Card>
  );
}
