import type { ReactNode } from 'react';

import type { RecordTime } from '../../utils/date/types';

export function SteroidRow(_props: { time: RecordTime }): ReactNode {
  return null;
}
