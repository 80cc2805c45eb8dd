import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useGetCourseDetailQuery } from '../../../redux/treatment/courseEndpoints';
import { describeCourseProgress } from '../../../utils/treatment/course/courseRules';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { DeleteButton } from '../../recordForm/RecordFormScreen';
import type { RootScreenProps } from '../../routes/routeParams';
import { PlanSection } from './PlanSection';

function CourseSummary({ course, onEdit }: { course: TreatmentCourse; onEdit(): void }): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  const { name, endDate, taperNotes } = course;
  return (
    <Card>
      <View>
        <Text variant="figure" role="heading">
          {name}
        </Text>
        <Text variant="secondary">{describeCourseProgress(course, today, formatter)}</Text>
        {endDate !== null && endDate >= today && (
          <Text variant="secondary">{`Ends ${formatter.formatDate(endDate, today)}`}</Text>
        )}
      </View>
      {taperNotes !== '' && <Text>{taperNotes}</Text>}
      <Button variant="secondary" isCompact label="Edit course" icon="pencil" onPress={onEdit} />
    </Card>
  );
}

export function CourseScreen({ route, navigation }: RootScreenProps<'Course'>): ReactNode {
  const { courseId } = route.params;
  const deletion = useRecordDeletion()('course', courseId);
  return (
    <Screen title="Course" onBack={navigation.goBack}>
      <QueryResult query={useGetCourseDetailQuery(courseId)}>
        {detail =>
          detail && (
            <>
              <CourseSummary course={detail.course} onEdit={() => navigation.navigate('CourseForm', { courseId })} />
              <PlanSection detail={detail} />
              <DeleteButton deletion={deletion} onDeleted={navigation.goBack} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
