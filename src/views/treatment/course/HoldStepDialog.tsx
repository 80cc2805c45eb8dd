import { type ReactNode, useState } from 'react';

import type { CourseDetail } from '../../../api/treatment/course/loadCourseDetail';
import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { TextField } from '../../../component/form/TextField';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useMutation } from '../../../redux/hooks';
import { saveTaperPlanMutation } from '../../../redux/treatment/courseEndpoints';
import { formatRegimen } from '../../../utils/treatment/dose/formatDose';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { validateHold } from '../../../utils/treatment/taper/validatePlan';
import { useAction } from '../../hooks/useAction';

interface HoldStepDialogProps {
  detail: CourseDetail;
  stepIndex: number;
  onClose(): void;
}

export function HoldStepDialog({ detail, stepIndex, onClose }: HoldStepDialogProps): ReactNode {
  // Fixed at opening, so that a second tap on Save cannot apply the hold to the already held plan.
  const [{ course, steps, otherSteps }] = useState(detail);
  const { formatDate, formatRange } = useDateFormatter();
  const today = useToday();
  const saveTaperPlan = useMutation(saveTaperPlanMutation);
  const runAction = useAction();
  const [dayCountText, setDayCountText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = validateHold(steps, stepIndex, dayCountText, { otherSteps, formatRange });

  function describeEndDates(planSteps: TaperStep[], verb: string): string | undefined {
    const step = planSteps[stepIndex];
    const lastStep = planSteps.at(-1);
    if (!step || !lastStep) return undefined;
    return `${formatRegimen(step)} ${verb} on ${formatDate(step.endDate, today)}, and the plan on ${formatDate(lastStep.endDate, today)}.`;
  }

  async function saveHold(): Promise<void> {
    setHasSubmitted(true);
    if (!result.isValid) return;
    const savePlan = (): Promise<void> => saveTaperPlan({ course, steps: result.value });
    if (await runAction(savePlan, { successMessage: 'Step held' })) onClose();
  }

  return (
    <Dialog title="Hold this step" onClose={onClose} footer={<Button label="Save" onPress={saveHold} />}>
      <Text>{describeEndDates(steps, 'ends')}</Text>
      <TextField
        label="Extra days"
        unit="days"
        inputMode="numeric"
        maxLength={5}
        value={dayCountText}
        hint={result.isValid ? describeEndDates(result.value, 'will end') : undefined}
        error={hasSubmitted && !result.isValid ? result.errors.dayCount : undefined}
        onChange={setDayCountText}
      />
    </Dialog>
  );
}
