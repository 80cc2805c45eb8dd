import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useGetStaleDoseQuery } from '../../../redux/treatment/doseEndpoints';
import { addDays } from '../../../utils/date/localDate';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createConfirmation } from '../../../utils/treatment/dose/createDose';
import { formatAmounts } from '../../../utils/treatment/dose/formatDose';
import { StopDoseDialog } from './StopDoseDialog';
import { useDoseRecording } from './useDoseRecording';

/** Asks about a dose that would otherwise keep carrying over. Today asks only once a taper plan has ended. */
export function StaleDosePrompt({ isAfterPlanOnly = false }: { isAfterPlanOnly?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { currentData: staleDose } = useGetStaleDoseQuery(today);
  const recordDose = useDoseRecording();
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  if (!staleDose || (isAfterPlanOnly && !staleDose.planEndDate)) return null;
  const { latestDose, planEndDate } = staleDose;

  return (
    <Card>
      <Column $gap={4}>
        <Text variant="heading">{`Still taking ${formatAmounts(latestDose)}?`}</Text>
        <Text variant="secondary">
          {planEndDate && `Your taper plan ended on ${formatDate(planEndDate, today)}. `}
          {`You last recorded ${latestDose.drug} on ${formatDate(latestDose.time.localDate, today)}. Your answer keeps the dose in the report right.`}
        </Text>
      </Column>
      <Column>
        <Button
          variant="secondary"
          isCompact
          label="Yes"
          onPress={() => recordDose(createConfirmation(latestDose, getCurrentRecordTime(clock)))}
        />
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label="Changed"
            onPress={() => navigate('DoseEditor', { isDateUnknown: true })}
          />
          <Button variant="secondary" isCompact label="Stopped" onPress={() => setIsStopDialogOpen(true)} />
        </EqualColumns>
      </Column>
      {isStopDialogOpen && (
        <StopDoseDialog
          latestDose={latestDose}
          initialDate={planEndDate ? addDays(planEndDate, 1) : today}
          onClose={() => setIsStopDialogOpen(false)}
        />
      )}
    </Card>
  );
}
