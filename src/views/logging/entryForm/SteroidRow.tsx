import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useGetSteroidRecordsQuery } from '../../../redux/treatment/doseEndpoints';
import { MS_PER_MINUTE } from '../../../utils/date/localDate';
import { validateRecordTime } from '../../../utils/date/recordTime';
import type { RecordTime } from '../../../utils/date/types';
import { joinDetails } from '../../../utils/text/format';
import { createDose } from '../../../utils/treatment/dose/createDose';
import { describeRecordTime } from '../../../utils/treatment/dose/describeDose';
import type { DoseCommand } from '../../../utils/treatment/dose/doseQuestions';
import { formatConversion, formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import { confirmDose, recordDose } from '../../../utils/treatment/dose/recordDose';
import { isSameRegimen } from '../../../utils/treatment/dose/regimen';
import { getSteroidDay, type SteroidDay } from '../../../utils/treatment/dose/steroidDay';
import { useDoseCommands } from '../../treatment/dose/useDoseCommands';
import { useSteroidToday } from '../../treatment/dose/useSteroidToday';

function DoseChoices({ day, time }: { day: SteroidDay; time: RecordTime }): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { showToast } = useFeedback();
  const formatter = useDateFormatter();
  const today = useToday();
  const { runCommand } = useDoseCommands();
  const [openedAt] = useState(time.instant);
  const { record } = day;
  const dose = record ?? day.regularDose;
  const regimen = record ?? day.carried;
  // A record at `time` would change nothing if the day has a later or a single-day one.
  const isSuperseded = record !== null && (record.isSingleDay || record.time.instant - time.instant >= MS_PER_MINUTE);
  const isConfirmed =
    isSuperseded || (record?.confirmedFromPrevious && record.time.instant >= Math.min(time.instant, openedAt));
  const planned = isSuperseded || (regimen && day.planned && isSameRegimen(regimen, day.planned)) ? null : day.planned;
  const openEditor = (): void => navigate('DoseEditor', { time });

  function runIfTimeIsValid(command: DoseCommand): void {
    const timeError = validateRecordTime(time, clock.getNow());
    if (timeError) showToast({ message: timeError, isError: true });
    else void runCommand({ startDate: time.localDate, endDate: time.localDate }, command);
  }

  return (
    <>
      {dose && regimen ? (
        <Card>
          <View>
            <Text variant="label">{formatDayRegimen(regimen)}</Text>
            <Text variant="secondary">
              {joinDetails([formatConversion(regimen), describeRecordTime(dose, today, formatter)])}
            </Text>
          </View>
          <EqualColumns>
            <Button
              variant="secondary"
              isCompact
              label={isConfirmed ? 'Confirmed' : 'Confirm'}
              icon={isConfirmed ? 'check' : undefined}
              isDisabled={isConfirmed}
              onPress={() => runIfTimeIsValid((records, context) => confirmDose(records, time, context))}
            />
            <Button variant="secondary" isCompact label="Change" onPress={openEditor} />
          </EqualColumns>
        </Card>
      ) : (
        <Button variant="secondary" label="Add steroid dose" icon="plus" onPress={openEditor} />
      )}
      {planned && (
        <Button
          variant="secondary"
          isCompact
          label={`Record planned dose: ${formatDayRegimen(planned)}`}
          onPress={() =>
            runIfTimeIsValid((records, context) => recordDose(records, createDose(planned, time), context))
          }
        />
      )}
    </>
  );
}

function OtherDayChoices({ time }: { time: RecordTime }): ReactNode {
  return (
    <QueryResult query={useGetSteroidRecordsQuery({ startDate: time.localDate, endDate: time.localDate })}>
      {records => <DoseChoices day={getSteroidDay(records, time.localDate)} time={time} />}
    </QueryResult>
  );
}

/** Offers the dose of the day of `time`. A dose is its own record, so it is stored whether or not the entry is saved. */
export function SteroidRow({ time }: { time: RecordTime }): ReactNode {
  // Today's records are already loaded, so the row usually appears together with the form.
  const day = useSteroidToday()?.day;
  return (
    <Section title="Steroid dose">
      {day?.localDate === time.localDate ? <DoseChoices day={day} time={time} /> : <OtherDayChoices time={time} />}
    </Section>
  );
}
