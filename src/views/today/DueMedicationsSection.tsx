import type { ReactNode } from 'react';

import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { getSlotKey } from '../../utils/treatment/medication/intakes';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { listLaterGroups, listRoutineGroups } from '../../utils/treatment/routine/routineGroups';
import { BlockedRemindersNotice } from '../treatment/reminders/BlockedRemindersNotice';
import { RoutineGroupCard } from '../treatment/routine/RoutineGroupCard';
import { useEndOfHour } from '../treatment/routine/useEndOfHour';
import { useRoutineActions } from '../treatment/routine/useRoutineActions';
import { ScrollAnchor } from './ScrollAnchor';
import { useTodayValue } from './useTodayValue';

function RoutineList({ routine }: { routine: Routine }): ReactNode {
  const today = useToday();
  const time = useEndOfHour();
  const actions = useRoutineActions();
  const groups = listRoutineGroups(routine, today, time);
  if (groups.length === 0) return null;
  const laterGroups = listLaterGroups(groups, today, time);
  return (
    <Section title="Medications">
      {groups.map(group => (
        <ScrollAnchor key={getSlotKey(group)} id={getSlotKey(group)}>
          <RoutineGroupCard
            routine={routine}
            group={group}
            isCollapsible={laterGroups.includes(group)}
            actions={actions}
          />
        </ScrollAnchor>
      ))}
    </Section>
  );
}

export function DueMedicationsSection(): ReactNode {
  const routine = useTodayValue('routine');
  return (
    <>
      {routine && <RoutineList routine={routine} />}
      <BlockedRemindersNotice />
    </>
  );
}
