import type { ReactNode } from 'react';

import type { SteroidDose } from '../../utils/dose/types';

export function DoseCard(_props: { dose: SteroidDose }): ReactNode {
  return null;
}
