import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { Touchable } from '../../../component/form/Touchable';
import { ListCard } from '../../../component/layout/Card';
import { Fill, SplitRow } from '../../../component/layout/Flex';
import { rowStyles } from '../../../component/layout/ListRow';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Icon } from '../../../component/theme/Icon';
import { Text } from '../../../component/theme/Text';
import { describeSlot, describeSlotTime, type Routine } from '../../../utils/treatment/routine/describeSlot';
import type { RoutineGroup } from '../../../utils/treatment/routine/routineGroups';
import { SlotRow } from './SlotRow';
import type { RoutineActions } from './useRoutineActions';

interface RoutineGroupCardProps {
  routine: Routine;
  group: RoutineGroup;
  /** Shows the group as one line until it is tapped. */
  isCollapsible: boolean;
  actions: RoutineActions;
}

const Header = styled(SplitRow)`
  min-height: 64px;
  padding: 8px 16px;
  align-content: center;
`;

export function RoutineGroupCard({ routine, group, isCollapsible, actions }: RoutineGroupCardProps): ReactNode {
  const formatter = useDateFormatter();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const timeText = describeSlotTime(group, today, formatter);
  const rows = group.slots.map(slot => ({ slot, text: describeSlot(routine, slot, today, formatter) }));
  const dueSlots = group.slots.filter(slot => slot.status === 'due');

  if (isCollapsible && !isExpanded) {
    const titles = rows.map(row => row.text.title).join(', ');
    return (
      <ListCard>
        <Touchable
          aria-label={`${timeText}, ${titles}`}
          aria-expanded={false}
          style={rowStyles.frame}
          onPress={() => setIsExpanded(true)}
        >
          <Fill>
            <Text variant="control">
              <Text weight="bold">{timeText}</Text>
              {`  ${titles}`}
            </Text>
          </Fill>
          <Icon glyph="chevron-down" size={20} />
        </Touchable>
      </ListCard>
    );
  }

  return (
    <ListCard>
      <Header>
        <Text variant="heading">{timeText}</Text>
        {dueSlots.length > 0 ? (
          <Button
            variant="secondary"
            isCompact
            label="All taken"
            accessibleName={`All taken, ${timeText}`}
            onPress={() => actions.takeSlots(dueSlots, group.withheldDrug)}
          />
        ) : (
          <Text variant="control" color="textSecondary">
            Done
          </Text>
        )}
      </Header>
      {rows.map(({ slot, text }) => (
        <SlotRow
          key={slot.kind === 'steroid' ? slot.kind : slot.medication.id}
          {...text}
          status={slot.status}
          timeText={timeText}
          onAnswer={status => actions.answerSlot(slot, status)}
        />
      ))}
    </ListCard>
  );
}
