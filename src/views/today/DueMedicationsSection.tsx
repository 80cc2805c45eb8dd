import { type ReactNode, useState } from 'react';

import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { ListCard } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { useListMedicationSeriesQuery } from '../../redux/treatment/medicationEndpoints';
import { listCurrentDueIntakes } from '../../utils/treatment/medication/dueIntakes';
import { useIntakeRecorder } from '../treatment/medication/useIntakeRecorder';
import { useIsOvernight } from '../treatment/medication/useIsOvernight';
import { BlockedRemindersNotice } from '../treatment/reminders/BlockedRemindersNotice';
import { DueIntakeRow } from './DueIntakeRow';

const COLLAPSED_ROW_COUNT = 3;

function DueIntakeList(): ReactNode {
  const today = useToday();
  const { currentData: allSeries = [], isError, refetch } = useListMedicationSeriesQuery(today);
  const isOvernight = useIsOvernight();
  const recordIntake = useIntakeRecorder();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isError) {
    return (
      <Notice isError message="Your medications could not be loaded.">
        <Button variant="text" label="Try again" onPress={refetch} />
      </Notice>
    );
  }

  const dueIntakes = listCurrentDueIntakes(allSeries, today, isOvernight);
  if (dueIntakes.length === 0) return null;

  // The button takes the height of a row, so it never replaces a single one.
  const isCollapsed = !isExpanded && dueIntakes.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Section title="Medications due">
      <ListCard>
        {dueIntakes.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map(dueIntake => (
          <DueIntakeRow
            key={dueIntake.medication.id + dueIntake.scheduledTime}
            dueIntake={dueIntake}
            onRecord={recordIntake}
          />
        ))}
        {isCollapsed && (
          <Button
            variant="text"
            isCompact
            label={`Show ${dueIntakes.length - COLLAPSED_ROW_COUNT} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function DueMedicationsSection(): ReactNode {
  return (
    <>
      <DueIntakeList />
      <BlockedRemindersNotice />
    </>
  );
}
