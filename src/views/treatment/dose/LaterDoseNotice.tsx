import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { useGetSteroidRecordsQuery } from '../../../redux/treatment/doseEndpoints';
import { getLocalTime } from '../../../utils/date/recordTime';
import type { TimedRecord } from '../../../utils/record/types';
import { orderAfterDayRecord } from '../../../utils/treatment/dose/doseChanges';
import { findDayRecord } from '../../../utils/treatment/dose/effectiveDoses';
import { formatDayRegimen } from '../../../utils/treatment/dose/formatDose';

/** Names the later record of the same day, if there is one, that would replace the record `id` at `time`. */
export function LaterDoseNotice({ id, time }: TimedRecord): ReactNode {
  const { formatTime } = useDateFormatter();
  const { currentData: records } = useGetSteroidRecordsQuery({ startDate: time.localDate, endDate: time.localDate });
  const otherDoses = records?.doses.filter(dose => dose.id !== id) ?? [];
  const lastDose = findDayRecord(otherDoses, time.localDate);
  if (!lastDose || lastDose.time.instant < orderAfterDayRecord(time, otherDoses).instant) return null;
  const timeText = formatTime(getLocalTime(lastDose.time));
  return (
    <Notice
      message={`The last record of a day is the one that counts: ${formatDayRegimen(lastDose)}, at ${timeText}.`}
    />
  );
}
