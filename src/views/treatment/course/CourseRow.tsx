import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '../../../component/layout/ListRow';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { describeCourseProgress } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';

export function CourseRow({ course }: { course: TreatmentCourse }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="calendar-range"
      title={course.name}
      subtitle={describeCourseProgress(course, useToday(), useDateFormatter())}
      onPress={() => navigate('Course', { courseId: course.id })}
    />
  );
}
