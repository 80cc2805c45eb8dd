import type { ReactNode } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { Text } from '../../../component/theme/Text';
import type { LocalDate } from '../../../utils/date/types';
import { extendCourseToPlan } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { PlanChart } from '../course/PlanChart';
import { StepList } from '../course/StepList';

interface PlanPreviewDialogProps {
  course: TreatmentCourse;
  steps: readonly TaperStep[];
  /** The first day that the form defines. Earlier steps are charted but not listed. */
  startDate: LocalDate;
  /** Receives the index among the listed steps. */
  onSwapStep(index: number): void;
  onSave(): void;
  onClose(): void;
}

export function PlanPreviewDialog({
  course,
  steps,
  startDate,
  onSwapStep,
  onSave,
  onClose,
}: PlanPreviewDialogProps): ReactNode {
  return (
    <Dialog title="Preview" isTall onClose={onClose} footer={<Button label="Save plan" onPress={onSave} />}>
      <Text variant="control">Check each step against your prescription.</Text>
      <PlanChart steps={steps} />
      <StepList steps={steps.filter(step => step.startDate >= startDate)} onSwapStep={onSwapStep} />
      {extendCourseToPlan(course, steps) !== course && (
        <Notice message="The dates of the course will be extended to cover this plan." />
      )}
    </Dialog>
  );
}
