import type { ReactNode } from 'react';

import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetNextVisitQuery } from '../../redux/endpoints/visitEndpoints';
import { VisitCard } from '../visits/VisitCard';

export function NextVisitSection(): ReactNode {
  const { data: visit } = useGetNextVisitQuery(useToday());
  if (!visit) return null;
  return (
    <Section title="Next visit">
      <VisitCard visit={visit} />
    </Section>
  );
}
