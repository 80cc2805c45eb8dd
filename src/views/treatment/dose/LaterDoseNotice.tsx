import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { getLocalTime } from '../../../utils/date/recordTime';
import { formatDayRegimen } from '../../../utils/treatment/dose/formatDose';
import type { SteroidDose } from '../../../utils/treatment/dose/types';

export function LaterDoseNotice({ laterDose }: { laterDose: SteroidDose }): ReactNode {
  const time = useDateFormatter().formatTime(getLocalTime(laterDose.time));
  return (
    <Notice message={`The last record of a day is the one that counts: ${formatDayRegimen(laterDose)}, at ${time}.`} />
  );
}
