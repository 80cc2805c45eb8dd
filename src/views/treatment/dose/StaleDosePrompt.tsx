import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { createConfirmation, getDefaultDoseTime } from '../../../utils/treatment/dose/createDose';
import type { DoseCommand } from '../../../utils/treatment/dose/doseQuestions';
import { getLastConfirmedDate } from '../../../utils/treatment/dose/effectiveDoses';
import { formatAmounts } from '../../../utils/treatment/dose/formatDose';
import { recordDose, stopDose } from '../../../utils/treatment/dose/recordDose';
import { getCurrentDoseDate, type SteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import { useDoseCommands } from './useDoseCommands';
import { useSteroidToday } from './useSteroidToday';

function StaleDoseCard({
  day: { localDate: today, endedStep },
  dose,
}: {
  day: SteroidDay;
  dose: SteroidDose;
}): ReactNode {
  const { navigate } = useNavigation();
  const { formatDate } = useDateFormatter();
  const { runCommand } = useDoseCommands();
  const range = { startDate: today, endDate: today };
  const confirmCarriedDose: DoseCommand = (records, context) =>
    recordDose(records, createConfirmation(dose, getDefaultDoseTime(today, context.clock)), context);

  return (
    <Card>
      <Column gap={4}>
        <Text variant="heading">{`Still taking ${formatAmounts(dose)}?`}</Text>
        <Text variant="secondary">
          {endedStep && `Your taper plan ended on ${formatDate(endedStep.endDate, today)}. `}
          {`You last recorded ${dose.drug} on ${formatDate(getLastConfirmedDate(dose), today)}. `}
          {endedStep ? 'It is not listed as due until you answer.' : 'Your answer keeps the dose in the report right.'}
        </Text>
      </Column>
      <Column>
        <Button variant="secondary" isCompact label="Yes" onPress={() => runCommand(range, confirmCarriedDose)} />
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label="Changed"
            onPress={() => navigate('DoseEditor', { isDateUnknown: true })}
          />
          <Button
            variant="secondary"
            isCompact
            label="Stopped"
            onPress={() => runCommand(range, (records, context) => stopDose(records, today, context))}
          />
        </EqualColumns>
      </Column>
    </Card>
  );
}

/** Asks about a dose that has had no record for some days, or whose plan has ended. */
export function StaleDosePrompt(): ReactNode {
  const steroidToday = useSteroidToday();
  if (!steroidToday) return null;
  const { records, day } = steroidToday;
  const hasLaterRecord = getCurrentDoseDate(records, day.localDate) > day.localDate;
  return day.isStale && day.regularDose && !hasLaterRecord && <StaleDoseCard day={day} dose={day.regularDose} />;
}
