import type { ReactNode } from 'react';

import { Section } from '../../component/layout/Section';
import { VisitCard } from '../care/visit/VisitCard';
import { useTodayValue } from './useTodayValue';

export function NextVisitSection(): ReactNode {
  const visit = useTodayValue('nextVisit');
  if (!visit) return null;
  return (
    <Section title="Next visit">
      <VisitCard visit={visit} />
    </Section>
  );
}
