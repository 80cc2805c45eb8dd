import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import type { LocalDate } from '../../../utils/date/types';
import { type StopQuestion, validateStopDate } from '../../../utils/treatment/dose/doseQuestions';

/** `onClose` receives the first day without the drug, or null on cancellation. */
export function StopDoseDialog({
  question,
  onClose,
}: {
  question: StopQuestion;
  onClose(date: LocalDate | null): void;
}): ReactNode {
  const [stopDate, setStopDate] = useState(question.initialDate);
  const error = validateStopDate(stopDate, question, useToday(), useDateFormatter());
  const cancelStop = (): void => onClose(null);
  return (
    <Dialog
      title="When did you stop?"
      onClose={cancelStop}
      footer={<Button label="Save" isDisabled={Boolean(error)} onPress={() => onClose(stopDate)} />}
    >
      <DateField
        label={`First day without ${question.drug}`}
        hint="Firn records 0 mg from this day."
        value={stopDate}
        error={error}
        onChange={setStopDate}
      />
    </Dialog>
  );
}
