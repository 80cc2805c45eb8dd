import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { CourseDetail } from '../../../api/treatment/course/loadCourseDetail';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useMutation } from '../../../redux/hooks';
import { saveTaperPlanMutation, useGetCourseDetailQuery } from '../../../redux/treatment/courseEndpoints';
import type { LocalDate } from '../../../utils/date/types';
import { getRowErrors } from '../../../utils/form/rowErrors';
import { getChosenDrug } from '../../../utils/treatment/dose/regimenForm';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { createBlankPhaseValues } from '../../../utils/treatment/taper/phaseForm';
import {
  createReplacementValues,
  type PlanValues,
  swapStepAmounts,
  toPlanValues,
  validatePlanForm,
} from '../../../utils/treatment/taper/planForm';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { type RecordForm, useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';
import { PhaseFields } from './PhaseFields';
import { PlanPreviewDialog } from './PlanPreviewDialog';

interface PhaseRowProps extends Pick<RecordForm<PlanValues, string>, 'errors' | 'updateValues'> {
  phase: PlanValues['phases'][number];
  index: number;
  isRemovable: boolean;
}

const PhaseRow = memo(function PhaseRow({ phase, index, isRemovable, errors, updateValues }: PhaseRowProps): ReactNode {
  const removePhase = (): void =>
    updateValues(({ phases }) => ({ phases: phases.filter(({ id }) => id !== phase.id) }));
  return (
    <PhaseFields
      title={`Phase ${index + 1}`}
      values={phase}
      errors={getRowErrors(errors, phase.id)}
      onChange={changes =>
        updateValues(({ phases }) => ({
          phases: phases.map(other => (other.id === phase.id ? { ...other, ...changes } : other)),
        }))
      }
      onRemove={isRemovable ? removePhase : undefined}
    />
  );
});

interface PlanFormProps {
  title: string;
  detail: CourseDetail;
  replaceFromDate: LocalDate | undefined;
}

function PlanForm({ title, detail, replaceFromDate }: PlanFormProps): ReactNode {
  const navigation = useNavigation();
  const saveTaperPlan = useMutation(saveTaperPlanMutation);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { course, steps: storedSteps, otherSteps, defaultDrug } = detail;
  const constraints = { otherSteps, formatRange: useDateFormatter().formatRange };
  const saveSteps = (steps: TaperStep[]): Promise<void> => saveTaperPlan({ course, steps });

  const form = useRecordForm({
    getInitialValues: () =>
      (replaceFromDate ? null : toPlanValues(detail)) ??
      createReplacementValues(detail, replaceFromDate ?? course.startDate, defaultDrug),
    validateValues: planValues => validatePlanForm(planValues, constraints),
    saveRecord: saveSteps,
    successMessage: 'Plan saved',
    navigateAfterSave: () => {
      setIsPreviewOpen(false);
      navigation.goBack();
    },
  });
  const { values, errors, updateValues } = form;
  const { phases } = values;
  const preview = isPreviewOpen ? validatePlanForm(values, constraints) : null;

  async function previewPlan(): Promise<void> {
    const result = validatePlanForm(values, constraints);
    // Submitting an invalid form stores nothing and shows its errors.
    if (!result.isValid) return form.submitForm();
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  function addPhase(): void {
    const blankPhases = phases.slice(-1).map(last => createBlankPhaseValues(getChosenDrug(last), last.kind));
    updateValues({ phases: [...phases, ...blankPhases] });
  }

  const deletion = {
    recordName: 'taper plan',
    message: 'The course and your recorded doses stay. This cannot be undone.',
    deleteRecord: () => saveSteps([]),
  };

  return (
    <RecordFormScreen
      title={title}
      form={{ ...form, submitForm: previewPlan }}
      saveLabel="Preview plan"
      deletion={storedSteps.length > 0 && !replaceFromDate ? deletion : null}
    >
      <Text variant="control" color="textSecondary">
        Copy the plan from your prescriber, with each dose as the total for the day. Firn never suggests a dose.
      </Text>
      <DateField
        label={replaceFromDate ? 'Replace from' : 'First day'}
        hint={replaceFromDate && 'The plan before this day stays, and so does every recorded dose.'}
        value={values.startDate}
        error={errors.startDate}
        onChange={startDate => updateValues({ startDate })}
      />
      <Field label="Phases, in order" error={errors.phases}>
        {phases.map((phase, index) => (
          <PhaseRow
            key={phase.id}
            phase={phase}
            index={index}
            isRemovable={phases.length > 1}
            errors={errors}
            updateValues={updateValues}
          />
        ))}
        <Button variant="secondary" label="Add phase" icon="plus" onPress={addPhase} />
      </Field>
      {preview?.isValid && (
        <PlanPreviewDialog
          course={course}
          steps={preview.value}
          startDate={values.startDate}
          onSwapStep={index => updateValues({ phases: swapStepAmounts(phases, index) })}
          onSave={form.submitForm}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </RecordFormScreen>
  );
}

export function TaperPlanScreen({ route }: RootScreenProps<'TaperPlan'>): ReactNode {
  const { courseId, replaceFromDate } = route.params;
  const title = replaceFromDate ? 'Replace plan' : 'Taper plan';
  return (
    <FormLoader title={title} query={useGetCourseDetailQuery(courseId)}>
      {detail => detail && <PlanForm title={title} detail={detail} replaceFromDate={replaceFromDate} />}
    </FormLoader>
  );
}
