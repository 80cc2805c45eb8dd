import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { validateDateRange } from '../../utils/date/dateRange';
import type { DateRange } from '../../utils/date/types';
import { Dialog } from '../feedback/Dialog';
import { EqualColumns } from '../layout/EqualColumns';
import { Button } from './Button';
import { DateField } from './DateTimeFields';
import { FieldError } from './Field';
import { RangeCalendar } from './RangeCalendar';

interface DateRangeDialogProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  /** Adds an "Any date" button. */
  onClear?(): void;
  onClose(): void;
}

export function DateRangeDialog({
  initialRange,
  onApply,
  onClear,
  onClose,
  children,
}: PropsWithChildren<DateRangeDialogProps>): ReactNode {
  const [range, setRange] = useState(initialRange);
  const error = validateDateRange(range);
  return (
    <Dialog
      title="Dates"
      isTall
      onClose={onClose}
      footer={
        <EqualColumns>
          {onClear && <Button variant="secondary" label="Any date" onPress={onClear} />}
          <Button label="Apply" isDisabled={Boolean(error)} onPress={() => onApply(range)} />
        </EqualColumns>
      }
    >
      {children}
      <EqualColumns>
        <DateField label="From" value={range.startDate} onChange={startDate => setRange({ ...range, startDate })} />
        <DateField label="To" value={range.endDate} onChange={endDate => setRange({ ...range, endDate })} />
      </EqualColumns>
      {error ? <FieldError message={error} /> : null}
      <RangeCalendar range={range} onChange={setRange} />
    </Dialog>
  );
}
