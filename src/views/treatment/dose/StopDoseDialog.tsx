import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import type { LocalDate } from '../../../utils/date/types';
import { createDose, getDefaultDoseTime } from '../../../utils/treatment/dose/createDose';
import { validateStopDate } from '../../../utils/treatment/dose/doseContext';
import { createRegimen } from '../../../utils/treatment/dose/regimen';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import { useDoseRecording } from './useDoseRecording';

interface StopDoseDialogProps {
  latestDose: SteroidDose;
  initialDate: LocalDate;
  onClose(): void;
}

/** Records a dose of 0. It asks for the date, because the days before the record count at the old dose. */
export function StopDoseDialog({ latestDose, initialDate, onClose }: StopDoseDialogProps): ReactNode {
  const { clock } = usePlatform();
  const today = useToday();
  const recordDose = useDoseRecording();
  const [stopDate, setStopDate] = useState(initialDate);
  const error = validateStopDate(stopDate, latestDose, today);

  async function recordStop(): Promise<void> {
    const dose = createDose(createRegimen(latestDose.drug, 0, null), getDefaultDoseTime(stopDate, clock));
    if (await recordDose(dose)) onClose();
  }

  return (
    <Dialog
      title="When did you stop?"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={Boolean(error)} onPress={recordStop} />}
    >
      <DateField
        label={`First day without ${latestDose.drug}`}
        hint="Firn records 0 mg from this day."
        value={stopDate}
        error={error}
        onChange={setStopDate}
      />
    </Dialog>
  );
}
