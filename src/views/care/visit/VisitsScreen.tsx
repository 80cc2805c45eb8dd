import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { useToday } from '../../../component/platform/PlatformProvider';
import { useListVisitsQuery } from '../../../redux/care/visitEndpoints';
import type { Visit } from '../../../utils/care/visit/types';
import type { RootScreenProps } from '../../routes/routeParams';
import { VisitCard } from './VisitCard';

const PAGE_SIZE = 10;

function VisitSection({ title, visits }: { title: string; visits: Visit[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (visits.length === 0) return null;
  return (
    <Section title={title}>
      {visits.slice(0, visibleCount).map(visit => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
      {visits.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more ${title.toLowerCase()} visits`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function VisitsScreen({ navigation }: RootScreenProps<'Visits'>): ReactNode {
  const today = useToday();
  return (
    <Screen
      title="Visits"
      onBack={navigation.goBack}
      footer={<Button label="Add visit" icon="plus" onPress={() => navigation.navigate('VisitForm')} />}
    >
      <QueryResult query={useListVisitsQuery()}>
        {visits =>
          visits.length === 0 ? (
            <EmptyState
              icon="stethoscope"
              title="No visits yet"
              message="Add an appointment and what you want to ask. Firn then prepares a report for that specialist."
            />
          ) : (
            <>
              <VisitSection title="Upcoming" visits={visits.filter(visit => visit.localDate >= today)} />
              <VisitSection title="Past" visits={visits.filter(visit => visit.localDate < today).reverse()} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
