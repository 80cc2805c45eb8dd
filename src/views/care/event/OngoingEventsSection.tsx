import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { Section } from '../../../component/layout/Section';
import { getEventName } from '../../../utils/care/event/describeEvent';
import type { HealthEvent } from '../../../utils/care/event/types';
import { useTodayValue } from '../../today/useTodayValue';
import { ActionCard } from '../ActionCard';
import { EndEventDialog } from './EndEventDialog';
import { EventRow } from './EventRow';

export function OngoingEventsSection(): ReactNode {
  const events = useTodayValue('ongoingEvents');
  const [endingEvent, setEndingEvent] = useState<HealthEvent | null>(null);
  return (
    <>
      {events && events.length > 0 && (
        <Section title="Ongoing">
          {events.map(event => (
            <ActionCard key={event.id} row={<EventRow event={event} />}>
              <Button
                variant="secondary"
                isCompact
                label="End event"
                accessibleName={`End event, ${getEventName(event)}`}
                onPress={() => setEndingEvent(event)}
              />
            </ActionCard>
          ))}
        </Section>
      )}
      {endingEvent && <EndEventDialog event={endingEvent} onClose={() => setEndingEvent(null)} />}
    </>
  );
}
