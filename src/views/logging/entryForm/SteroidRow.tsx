import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useGetDoseContextQuery } from '../../../redux/treatment/doseEndpoints';
import { validateRecordTime } from '../../../utils/date/recordTime';
import type { RecordTime } from '../../../utils/date/types';
import { joinDetails } from '../../../utils/text/format';
import { createConfirmation, createDose } from '../../../utils/treatment/dose/createDose';
import { describeRecordTime } from '../../../utils/treatment/dose/describeDose';
import { type DoseContext, getDifferingPlan } from '../../../utils/treatment/dose/doseContext';
import { formatConversion, formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import { getCarriedRegimen, isSameRegimen } from '../../../utils/treatment/dose/regimen';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import { LaterDoseNotice } from '../../treatment/dose/LaterDoseNotice';
import { useDoseRecording } from '../../treatment/dose/useDoseRecording';

function DoseChoices({ context, time }: { context: DoseContext; time: RecordTime }): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const formatter = useDateFormatter();
  const today = useToday();
  const recordDose = useDoseRecording();
  const { previousDose, laterDose } = context;
  const carried = previousDose && getCarriedRegimen(previousDose, time.localDate);
  const planned = getDifferingPlan(context, time.localDate);
  const isConfirmed = previousDose?.confirmedFromPrevious && previousDose.time.instant === time.instant;
  const openEditor = (): void => navigate('DoseEditor', { time });

  function recordIfTimeIsValid(dose: SteroidDose): void {
    const timeError = validateRecordTime(time, clock.getNow());
    if (timeError) showToast({ message: timeError, isError: true });
    else void recordDose(dose);
  }

  return (
    <>
      {carried ? (
        <Card>
          <View>
            <Text variant="label">{formatDayRegimen(carried)}</Text>
            <Text variant="secondary">
              {joinDetails([formatConversion(carried), describeRecordTime(previousDose, today, formatter)])}
            </Text>
          </View>
          <EqualColumns>
            <Button
              variant="secondary"
              isCompact
              label={isConfirmed ? 'Confirmed' : 'Confirm'}
              icon={isConfirmed ? Check : undefined}
              isDisabled={isConfirmed}
              onPress={() => recordIfTimeIsValid(createConfirmation(previousDose, time))}
            />
            <Button variant="secondary" isCompact label="Change" onPress={openEditor} />
          </EqualColumns>
        </Card>
      ) : (
        <Button variant="secondary" label="Add steroid dose" icon={Plus} onPress={openEditor} />
      )}
      {planned && (
        <Button
          variant="secondary"
          isCompact
          label={`Record planned dose: ${formatDayRegimen(planned)}`}
          onPress={() => recordIfTimeIsValid(createDose(planned, time))}
        />
      )}
      {laterDose && !(carried && isSameRegimen(carried, laterDose)) && <LaterDoseNotice laterDose={laterDose} />}
    </>
  );
}

/** Offers the dose in effect at `time`. A dose is its own record, so it is stored whether or not the entry is saved. */
export function SteroidRow({ time }: { time: RecordTime }): ReactNode {
  const query = useGetDoseContextQuery(time);
  return (
    <Section title="Steroid dose">
      <QueryResult query={query}>{context => <DoseChoices context={context} time={time} />}</QueryResult>
    </Section>
  );
}
