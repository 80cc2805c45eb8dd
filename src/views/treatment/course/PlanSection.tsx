import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { CourseDetail } from '../../../api/treatment/course/loadCourseDetail';
import { EmptyState } from '../../../component/feedback/EmptyState';
import { Button } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { useToday } from '../../../component/platform/PlatformProvider';
import { isInRange } from '../../../utils/date/dateRange';
import { getPlanRange } from '../../../utils/treatment/taper/planEdits';
import { DoseReviewLink } from '../doseReview/DoseReviewLink';
import { HoldStepDialog } from './HoldStepDialog';
import { PlanChart } from './PlanChart';
import { StepList } from './StepList';

export function PlanSection({ detail }: { detail: CourseDetail }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
  const { steps } = detail;
  const courseId = detail.course.id;
  const planRange = getPlanRange(steps);
  const currentIndex = steps.findIndex(step => isInRange(today, step));
  const editPlan = (): void => navigate('TaperPlan', { courseId });

  if (!planRange) {
    return (
      <EmptyState
        icon="trending-down"
        title="No taper plan"
        message="Enter the steroid plan from your prescriber, and Today shows each day’s planned dose and the next change."
      >
        <Button label="Add taper plan" icon="plus" onPress={editPlan} />
      </EmptyState>
    );
  }
  return (
    <>
      <Section title="Taper plan">
        <PlanChart steps={steps} />
        <DoseReviewLink range={planRange} />
        <ListCard>
          {currentIndex >= 0 && (
            <ListRow
              icon="pause"
              title="Hold this step"
              subtitle="Postpones the later steps"
              onPress={() => setHeldIndex(currentIndex)}
            />
          )}
          <ListRow
            icon="calendar-sync"
            title="Replace plan from this date"
            subtitle="For a new prescription"
            onPress={() => navigate('TaperPlan', { courseId, replaceFromDate: today })}
          />
          <ListRow icon="pencil" title="Edit plan" subtitle="Correct, add or remove steps" onPress={editPlan} />
        </ListCard>
      </Section>
      <StepList steps={steps} onSelectStep={setHeldIndex} />
      {heldIndex !== null && (
        <HoldStepDialog detail={detail} stepIndex={heldIndex} onClose={() => setHeldIndex(null)} />
      )}
    </>
  );
}
