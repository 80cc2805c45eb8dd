import type { ReactNode } from 'react';

import { Column } from '../../component/layout/Flex';
import { PlanOverlapCard } from '../treatment/course/PlanOverlapCard';
import { StaleDosePrompt } from '../treatment/dose/StaleDosePrompt';
import { useSteroidToday } from '../treatment/dose/useSteroidToday';
import { ScrollAnchor } from './ScrollAnchor';

/** Renders the open questions about the steroid if `isBlocking` equals whether they keep it off the due list. */
export function SteroidQuestions({ isBlocking }: { isBlocking: boolean }): ReactNode {
  const day = useSteroidToday()?.day;
  if (day?.isAwaitingAnswer !== isBlocking || !(day.planOverlap || day.isStale)) return null;
  return (
    <ScrollAnchor id="steroid-questions">
      <Column gap={20}>
        {day.planOverlap && <PlanOverlapCard overlap={day.planOverlap} />}
        {day.isStale && <StaleDosePrompt />}
      </Column>
    </ScrollAnchor>
  );
}
