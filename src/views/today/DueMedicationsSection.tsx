import type { ReactNode } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { useGetRoutineQuery } from '../../redux/treatment/routineEndpoints';
import { getSlotKey } from '../../utils/treatment/medication/intakes';
import { listLaterGroups, listRoutineGroups } from '../../utils/treatment/routine/routineGroups';
import { BlockedRemindersNotice } from '../treatment/reminders/BlockedRemindersNotice';
import { RoutineGroupCard } from '../treatment/routine/RoutineGroupCard';
import { useEndOfHour } from '../treatment/routine/useEndOfHour';
import { useRoutineActions } from '../treatment/routine/useRoutineActions';

function RoutineList(): ReactNode {
  const today = useToday();
  const time = useEndOfHour();
  const { currentData: routine, isError, refetch } = useGetRoutineQuery(today);
  const actions = useRoutineActions();
  if (isError) {
    return (
      <Notice isError message="Your medications could not be loaded.">
        <Button variant="text" label="Try again" onPress={refetch} />
      </Notice>
    );
  }

  const groups = routine ? listRoutineGroups(routine, today, time) : [];
  if (!routine || groups.length === 0) return null;
  const laterGroups = listLaterGroups(groups, today, time);
  return (
    <Section title="Medications">
      {groups.map(group => (
        <RoutineGroupCard
          key={getSlotKey(group)}
          routine={routine}
          group={group}
          isCollapsible={laterGroups.includes(group)}
          actions={actions}
        />
      ))}
    </Section>
  );
}

export function DueMedicationsSection(): ReactNode {
  return (
    <>
      <RoutineList />
      <BlockedRemindersNotice />
    </>
  );
}
