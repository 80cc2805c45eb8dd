import type { ReactNode } from 'react';

import { PlanOverlapCard } from '../treatment/course/PlanOverlapCard';
import { StaleDosePrompt } from '../treatment/dose/StaleDosePrompt';
import { useSteroidToday } from '../treatment/dose/useSteroidToday';

/** Renders the open questions about the steroid if `isBlocking` equals whether they keep it off the due list. */
export function SteroidQuestions({ isBlocking }: { isBlocking: boolean }): ReactNode {
  const day = useSteroidToday()?.day;
  if (day?.isAwaitingAnswer !== isBlocking) return null;
  return (
    <>
      {day.planOverlap && <PlanOverlapCard overlap={day.planOverlap} />}
      {day.isStale && <StaleDosePrompt />}
    </>
  );
}
