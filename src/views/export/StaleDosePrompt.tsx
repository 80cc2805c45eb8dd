import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { EqualColumns } from '../../component/layout/EqualColumns';
import { Column } from '../../component/layout/Flex';
import { useDateFormatter, usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { useGetTodayQuery } from '../../redux/endpoints/todayEndpoints';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import { createConfirmation } from '../../utils/dose/createDose';
import { isDoseStale } from '../../utils/dose/doseContext';
import { formatAmounts } from '../../utils/dose/formatDose';
import { StopDoseDialog } from '../doseEditor/StopDoseDialog';
import { useDoseRecording } from '../doseEditor/useDoseRecording';

/** Asks about an old dose record before a report presents it as current. */
export function StaleDosePrompt(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const latestDose = useGetTodayQuery(today).data?.latestDose;
  const recordDose = useDoseRecording();
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  if (!latestDose || !isDoseStale(latestDose, today)) return null;

  return (
    <Card>
      <Column $gap={4}>
        <Text variant="heading">{`Still taking ${formatAmounts(latestDose)}?`}</Text>
        <Text variant="secondary">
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
          <Button variant="secondary" isCompact label="Changed" onPress={() => navigate('DoseEditor')} />
          <Button variant="secondary" isCompact label="Stopped" onPress={() => setIsStopDialogOpen(true)} />
        </EqualColumns>
      </Column>
      {isStopDialogOpen && <StopDoseDialog latestDose={latestDose} onClose={() => setIsStopDialogOpen(false)} />}
    </Card>
  );
}
