import type { PropsWithChildren, ReactNode } from 'react';

import { SwitchRow } from '../../../component/form/SwitchRow';
import { Card, ListCard } from '../../../component/layout/Card';

interface ReminderCardProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** `children` are the options that show while the reminder is on. */
export function ReminderCard({ children, ...switchProps }: PropsWithChildren<ReminderCardProps>): ReactNode {
  return (
    <ListCard>
      <SwitchRow {...switchProps} />
      {switchProps.isOn && children && <Card>{children}</Card>}
    </ListCard>
  );
}
