import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { useToday } from '../../../component/platform/PlatformProvider';
import { saveEventMutation } from '../../../redux/care/eventEndpoints';
import { useMutation } from '../../../redux/hooks';
import { getEventName } from '../../../utils/care/event/describeEvent';
import { getMaxEventDate, validateEvent } from '../../../utils/care/event/eventForm';
import type { HealthEvent } from '../../../utils/care/event/types';
import { useAction } from '../../hooks/useAction';
import { END_LABELS, EventDateField } from './EventDateField';

export function EndEventDialog({ event, onClose }: { event: HealthEvent; onClose(): void }): ReactNode {
  const maxDate = getMaxEventDate(event, useToday());
  const [endDate, setEndDate] = useState(maxDate);
  const saveEvent = useMutation(saveEventMutation);
  const runAction = useAction();
  const result = validateEvent({ ...event, isOngoing: false, endDate }, maxDate);

  async function endEvent(): Promise<void> {
    if (!result.isValid) return;
    const options = { successMessage: 'Event ended', undo: () => saveEvent(event) };
    if (await runAction(() => saveEvent(result.value), options)) onClose();
  }

  return (
    <Dialog
      title={getEventName(event)}
      footer={<Button label="Save" isDisabled={!result.isValid} onPress={endEvent} />}
      onClose={onClose}
    >
      <EventDateField
        labels={END_LABELS}
        precision={event.datePrecision}
        value={endDate}
        error={result.isValid ? undefined : Object.values(result.errors).find(Boolean)}
        onChange={setEndDate}
      />
    </Dialog>
  );
}
