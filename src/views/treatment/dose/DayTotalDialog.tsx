import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import type { LocalDate } from '../../../utils/date/types';
import { formatDoseMg } from '../../../utils/treatment/dose/formatDose';
import { parseDose } from '../../../utils/treatment/dose/parseDose';
import type { DoseRegimen } from '../../../utils/treatment/dose/types';
import { AmountField } from './RegimenFields';

interface DayTotalDialogProps {
  regularRegimen: DoseRegimen;
  date: LocalDate;
  /** Receives null on cancellation. */
  onClose(totalMg: number | null): void;
}

/** Asks for the total of a day on which one of several doses is skipped. */
export function DayTotalDialog({ regularRegimen, date, onClose }: DayTotalDialogProps): ReactNode {
  const dateText = useDateFormatter().formatWeekdayDate(date, useToday());
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { value, error } = parseDose(text);
  const cancelSkip = (): void => onClose(null);
  const submitTotal = (): void => (value === undefined ? setHasSubmitted(true) : onClose(value));
  return (
    <Dialog
      title="How much does that leave?"
      onClose={cancelSkip}
      footer={<Button label="Save" onPress={submitTotal} />}
    >
      <Text>{`Firn does not know how you divide ${formatDoseMg(regularRegimen.doseMg)} mg. Enter the total without what you skip.`}</Text>
      <AmountField
        label="Dose, total for the day"
        hint={`It counts for ${dateText} only.`}
        drug={regularRegimen.drug}
        value={text}
        error={hasSubmitted ? error : undefined}
        onChange={setText}
      />
    </Dialog>
  );
}
