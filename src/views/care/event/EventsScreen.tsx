import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { useListEventsQuery } from '../../../redux/care/eventEndpoints';
import type { HealthEvent } from '../../../utils/care/event/types';
import type { RootScreenProps } from '../../routes/routeParams';
import { EventRow } from './EventRow';

function EventSection({ title, events }: { title: string; events: HealthEvent[] }): ReactNode {
  if (events.length === 0) return null;
  return (
    <Section title={title}>
      <PagedListCard
        items={events}
        pluralNoun="events"
        renderItem={event => <EventRow key={event.id} event={event} />}
      />
    </Section>
  );
}

export function EventsScreen({ navigation }: RootScreenProps<'Events'>): ReactNode {
  return (
    <Screen
      title="Events"
      onBack={navigation.goBack}
      footer={<Button label="Add event" icon="plus" onPress={() => navigation.navigate('EventForm')} />}
    >
      <QueryResult query={useListEventsQuery()}>
        {events =>
          events.length === 0 ? (
            <EmptyState
              icon="flag"
              title="No events yet"
              message="Add a flare, hospital stay, infection or procedure. It shows on your timeline, in reports and in your medical summary."
            />
          ) : (
            <>
              <EventSection title="Ongoing" events={events.filter(event => event.endDate === null).reverse()} />
              <EventSection title="Past" events={events.filter(event => event.endDate !== null).reverse()} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
