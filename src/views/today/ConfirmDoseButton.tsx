import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Button } from '../../component/form/Button';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import type { DoseCommand } from '../../utils/treatment/dose/doseQuestions';
import { formatDayRegimen } from '../../utils/treatment/dose/formatDose';
import { confirmDose } from '../../utils/treatment/dose/recordDose';
import { getSteroidDay, isDayDoseStated } from '../../utils/treatment/dose/steroidDay';
import { useDoseCommands } from '../treatment/dose/useDoseCommands';
import { useSteroidToday } from '../treatment/dose/useSteroidToday';

const LABEL = 'Confirm steroid dose';
const DOUBLE_TAP_MS = 1000;

export function ConfirmDoseButton(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const { runCommand } = useDoseCommands();
  const day = useSteroidToday()?.day;

  function confirmToday(): void {
    const time = getCurrentRecordTime(clock);
    const confirmOnce: DoseCommand = async (records, context) => {
      const currentDay = getSteroidDay(records, time.localDate);
      const { record } = currentDay;
      if (!record || !isDayDoseStated(currentDay) || !(record.confirmedFromPrevious || record.isSingleDay)) {
        return confirmDose(records, time, context);
      }
      // The second tap of a double tap must not replace the toast that offers Undo.
      if (Math.abs(time.instant - record.time.instant) >= DOUBLE_TAP_MS) {
        const action = { label: 'Change', onPress: () => navigate('DoseEditor') };
        showToast({ message: `Already recorded for today: ${formatDayRegimen(record)}`, action });
      }
      return null;
    };
    void runCommand({ startDate: time.localDate, endDate: time.localDate }, confirmOnce);
  }

  const doneLabel = day?.record?.isSingleDay && day.record.doseMg === 0 ? 'Dose skipped' : 'Dose confirmed';
  const doneProps = day &&
    isDayDoseStated(day) && { label: doneLabel, accessibleName: `${LABEL}, ${doneLabel}`, icon: 'check' as const };
  return <Button variant="headerSecondary" isCompact label={LABEL} {...doneProps} onPress={confirmToday} />;
}
