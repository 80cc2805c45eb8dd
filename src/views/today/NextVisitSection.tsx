import type { ReactNode } from 'react';

import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetNextVisitQuery } from '../../redux/care/visitEndpoints';
import { VisitCard } from '../care/visit/VisitCard';

export function NextVisitSection(): ReactNode {
  const { data: visit } = useGetNextVisitQuery(useToday());
  if (!visit) return null;
  return (
    <Section title="Next visit">
      <VisitCard visit={visit} />
    </Section>
  );
}
