import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useStopMedicationMutation } from '../../../redux/treatment/medicationEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createIntake } from '../../../utils/treatment/medication/createIntake';
import { listDueIntakes } from '../../../utils/treatment/medication/dueIntakes';
import { validateStopDate } from '../../../utils/treatment/medication/medicationForm';
import { getRowForDate } from '../../../utils/treatment/medication/seriesRows';
import type { MedicationSeries } from '../../../utils/treatment/medication/types';
import { useAction } from '../../hooks/useAction';

export function StopMedicationDialog({ series, onClose }: { series: MedicationSeries; onClose(): void }): ReactNode {
  const { clock } = usePlatform();
  const { formatFullDate, formatTime } = useDateFormatter();
  const today = useToday();
  const [stopMedication] = useStopMedicationMutation();
  const runAction = useAction();
  const [stopDate, setStopDate] = useState(today);
  const [shouldSkipDue, setShouldSkipDue] = useState(true);
  const error = validateStopDate({ startDate: getRowForDate(series, today).startDate, stopDate }, formatFullDate);
  const dueIntakes = stopDate === today ? listDueIntakes(series, today) : [];

  async function submitStop(): Promise<void> {
    const time = getCurrentRecordTime(clock);
    // Without a `scheduledTime`, an intake counts for `today` even overnight.
    const skippedIntakes = shouldSkipDue
      ? dueIntakes.map(({ medication }) => createIntake({ medication }, 'skipped', time))
      : [];
    const isSaved = await runAction(() => stopMedication({ seriesId: series.id, stopDate, skippedIntakes }).unwrap(), {
      successMessage: stopDate > today ? 'Stop date saved' : 'Medication stopped',
    });
    if (isSaved) onClose();
  }

  return (
    <Dialog
      title={`Stop ${series.name}`}
      onClose={onClose}
      footer={<Button label="Stop medication" isDisabled={Boolean(error)} onPress={submitStop} />}
    >
      <DateField
        label="Stop date"
        hint="Its last day. It stays in your history and reports."
        error={error}
        value={stopDate}
        onChange={setStopDate}
      />
      {dueIntakes.length > 0 && (
        <ListCard>
          <SwitchRow
            label="Skip what is still due today"
            description={dueIntakes.map(dueIntake => formatTime(dueIntake.scheduledTime)).join(', ')}
            isOn={shouldSkipDue}
            onChange={setShouldSkipDue}
          />
        </ListCard>
      )}
    </Dialog>
  );
}
