import type { ReactNode } from 'react';

import type { CourseDetail } from '../../../api/treatment/course/loadCourseDetail';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { DateField, OptionalDateField } from '../../../component/form/DateTimeFields';
import { TextField } from '../../../component/form/TextField';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { useMutation } from '../../../redux/hooks';
import { saveCourseMutation, useGetCourseDetailQuery } from '../../../redux/treatment/courseEndpoints';
import { getLaterDate } from '../../../utils/date/localDate';
import { skipToken } from '../../../utils/libraries/reduxToolkit';
import { createId } from '../../../utils/record/createId';
import { validateCourse } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import { FormLoader } from '../../recordForm/FormLoader';
import { RecordFormScreen } from '../../recordForm/RecordFormScreen';
import { useRecordForm } from '../../recordForm/useRecordForm';
import type { RootScreenProps } from '../../routes/routeParams';

interface CourseFormProps {
  title: string;
  detail: CourseDetail | null | undefined;
  onCreated(course: TreatmentCourse): void;
}

function CourseForm({ title, detail, onCreated }: CourseFormProps): ReactNode {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { requestConfirmation } = useFeedback();
  const saveCourse = useMutation(saveCourseMutation);
  const steps = detail?.steps ?? [];

  async function confirmPlanEnd({ endDate }: TreatmentCourse): Promise<boolean> {
    if (endDate === null || steps.every(step => step.endDate <= endDate)) return true;
    return requestConfirmation({
      title: 'End the taper plan too?',
      message: `The planned days after ${formatDate(endDate, today)} will be removed. Recorded doses stay as they are.`,
      confirmLabel: 'End course and plan',
      cancelLabel: 'Keep editing',
    });
  }

  const form = useRecordForm({
    getInitialValues: (): TreatmentCourse =>
      detail?.course ?? { id: createId(), name: '', startDate: today, endDate: null, taperNotes: '' },
    liveDateKey: detail ? undefined : 'startDate',
    validateValues: course => validateCourse(course, steps),
    saveRecord: async course => (await confirmPlanEnd(course)) && saveCourse(course),
    successMessage: 'Course saved',
    navigateAfterSave: detail ? undefined : onCreated,
  });
  const { values, errors, updateValues } = form;

  return (
    <RecordFormScreen title={title} form={form}>
      <TextField
        label="Name"
        placeholder="For example, Prednisone taper"
        maxLength={100}
        value={values.name}
        error={errors.name}
        onChange={name => updateValues({ name })}
      />
      <DateField
        label="Start date"
        value={values.startDate}
        error={errors.startDate}
        onChange={startDate => updateValues({ startDate })}
      />
      <OptionalDateField
        label="End date"
        value={values.endDate}
        defaultDate={getLaterDate(values.startDate, today)}
        error={errors.endDate}
        onChange={endDate => updateValues({ endDate })}
      />
      <TextField
        label="Taper notes"
        hint={detail ? undefined : 'After saving, you can add a taper plan with dated steps.'}
        placeholder="What did your prescriber say?"
        multiline
        value={values.taperNotes}
        onChange={taperNotes => updateValues({ taperNotes })}
      />
    </RecordFormScreen>
  );
}

export function CourseFormScreen({ route, navigation }: RootScreenProps<'CourseForm'>): ReactNode {
  const courseId = route.params?.courseId;
  const title = courseId ? 'Edit course' : 'Add course';
  return (
    <FormLoader title={title} query={useGetCourseDetailQuery(courseId ?? skipToken)}>
      {detail => (
        <CourseForm
          title={title}
          detail={detail}
          onCreated={({ id }) => navigation.replace('Course', { courseId: id })}
        />
      )}
    </FormLoader>
  );
}
