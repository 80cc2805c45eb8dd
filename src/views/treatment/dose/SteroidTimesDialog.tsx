import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { Text } from '../../../component/theme/Text';
import { useMutation } from '../../../redux/hooks';
import { saveSteroidTimesMutation } from '../../../redux/treatment/doseEndpoints';
import type { LocalTime } from '../../../utils/date/types';
import { getScheduleErrors, toScheduleValues } from '../../../utils/treatment/medication/scheduleForm';
import { useAction } from '../../hooks/useAction';
import { TimesField } from '../medicationForm/TimesField';

export function SteroidTimesDialog({
  initialTimes,
  onClose,
}: {
  initialTimes: LocalTime[];
  onClose(): void;
}): ReactNode {
  const [times, setTimes] = useState(initialTimes);
  const saveSteroidTimes = useMutation(saveSteroidTimesMutation);
  const runAction = useAction();
  const error = getScheduleErrors(toScheduleValues({ kind: 'daily', times })).times;

  async function saveTimes(): Promise<void> {
    if (await runAction(() => saveSteroidTimes(times), { successMessage: 'Times saved' })) onClose();
  }

  return (
    <Dialog
      title="Times of day"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={Boolean(error)} onPress={saveTimes} />}
    >
      <Text variant="control" color="textSecondary">
        Today and your medication reminders use these times. The dose that you record stays the total for the day.
      </Text>
      <TimesField times={times} isSingle={false} error={error} onChange={setTimes} />
    </Dialog>
  );
}
