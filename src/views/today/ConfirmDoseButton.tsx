import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Button } from '../../component/form/Button';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { useLazyGetDoseContextQuery } from '../../redux/treatment/doseEndpoints';
import { getCurrentRecordTime } from '../../utils/date/recordTime';
import { createConfirmation, createDose } from '../../utils/treatment/dose/createDose';
import { getUnansweredPlanChange } from '../../utils/treatment/dose/doseContext';
import { formatDayRegimen } from '../../utils/treatment/dose/formatDose';
import { useDoseRecording } from '../treatment/dose/useDoseRecording';

export function ConfirmDoseButton(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { requestChoice } = useFeedback();
  const [loadDoseContext] = useLazyGetDoseContextQuery();
  const recordDose = useDoseRecording();

  async function confirmDose(): Promise<void> {
    const time = getCurrentRecordTime(clock);
    const { data: context, isError } = await loadDoseContext({ localDate: time.localDate });
    // The editor also reports a failed read, with a retry.
    if (isError || !context?.previousDose) return navigate('DoseEditor');

    const confirmation = createConfirmation(context.previousDose, time);
    const planned = getUnansweredPlanChange(context, time.localDate);
    const dose = planned
      ? await requestChoice({
          title: 'Which dose did you take today?',
          message: 'Your taper plan has moved to a new step since your last record.',
          choices: [
            { value: createDose(planned, time), label: `Planned: ${formatDayRegimen(planned)}` },
            { value: confirmation, label: `Carried over: ${formatDayRegimen(confirmation)}` },
          ],
        })
      : confirmation;
    if (dose) await recordDose(dose);
  }

  return <Button variant="headerSecondary" isCompact label="Confirm steroid dose" onPress={confirmDose} />;
}
