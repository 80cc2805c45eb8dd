import type { ReactNode } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useMutation } from '../../../redux/hooks';
import { keepCurrentPlanMutation } from '../../../redux/treatment/courseEndpoints';
import { getLaterDate } from '../../../utils/date/localDate';
import { formatRegimen } from '../../../utils/treatment/dose/formatDose';
import type { PlanOverlap } from '../../../utils/treatment/taper/planOverlap';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import { useAction } from '../../hooks/useAction';

/** Asks which of two overlapping plans is current, and removes the other from the first day that they share. */
export function PlanOverlapCard({ overlap }: { overlap: PlanOverlap<CourseTaperStep> }): ReactNode {
  const { formatDate, formatRange } = useDateFormatter();
  const { requestConfirmation } = useFeedback();
  const keepCurrentPlan = useMutation(keepCurrentPlanMutation);
  const runAction = useAction();
  const today = useToday();
  const [first, second] = overlap.steps;

  async function choosePlan(current: CourseTaperStep, other: CourseTaperStep): Promise<unknown> {
    const isConfirmed = await requestConfirmation({
      title: `End the plan of “${other.courseName}”?`,
      message:
        'Its steps are removed from the first day that the two plans share. Its course and your recorded doses stay.',
      confirmLabel: 'End that plan',
      isDestructive: true,
    });
    return isConfirmed && keepCurrentPlan({ currentCourseId: current.courseId, otherCourseId: other.courseId });
  }

  const renderChoice = (step: CourseTaperStep, other: CourseTaperStep): ReactNode => (
    <Column>
      <Column gap={0}>
        <Text variant="label">{step.courseName}</Text>
        <Text variant="secondary">{`${formatRegimen(step)}, ${formatRange(step)}`}</Text>
      </Column>
      <Button
        variant="secondary"
        isCompact
        label="This one is current"
        accessibleName={`This one is current: ${step.courseName}, ${formatRegimen(step)}`}
        onPress={() => runAction(() => choosePlan(step, other), { successMessage: 'Plan chosen' })}
      />
    </Column>
  );

  return (
    <Card gap={16}>
      <Column gap={4}>
        <Text variant="heading">Which plan is current?</Text>
        <Text variant="secondary">
          {`Two plans cover ${formatDate(getLaterDate(overlap.startDate, today), today)}. Firn follows neither until you choose.`}
        </Text>
      </Column>
      {renderChoice(first, second)}
      {renderChoice(second, first)}
    </Card>
  );
}
