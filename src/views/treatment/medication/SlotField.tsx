import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { RadioList } from '../../../component/form/RadioList';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { NO_SLOT_KEY } from '../../../utils/treatment/medication/intakeForm';
import { getSlotKey } from '../../../utils/treatment/medication/intakes';
import type { Slot } from '../../../utils/treatment/medication/types';

const LABEL = 'Which dose was this?';

interface SlotFieldProps {
  slots: readonly Slot[];
  value: Slot | null;
  onChange(slotKey: string): void;
}

export function SlotField({ slots, value, onChange }: SlotFieldProps): ReactNode {
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  if (slots.length === 0) return null;
  const options = [
    ...slots.map(slot => ({
      value: getSlotKey(slot),
      label: `${formatRelativeDate(slot.date, today)}, ${formatTime(slot.time)}`,
    })),
    { value: NO_SLOT_KEY, label: 'Not a scheduled dose' },
  ];
  return (
    <Field label={LABEL}>
      <RadioList label={LABEL} options={options} value={value ? getSlotKey(value) : NO_SLOT_KEY} onChange={onChange} />
    </Field>
  );
}
