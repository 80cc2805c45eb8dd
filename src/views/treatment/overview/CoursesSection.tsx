import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import { useListCoursesQuery } from '../../../redux/treatment/courseEndpoints';
import { CourseRow } from '../course/CourseRow';

export function CoursesSection(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Section title="Treatment courses">
      <QueryResult query={useListCoursesQuery()}>
        {courses =>
          courses.length === 0 ? (
            <Card>
              <Text variant="control" color="textSecondary">
                No courses yet. A course is one period of treatment, and can hold a steroid taper plan.
              </Text>
            </Card>
          ) : (
            <PagedListCard
              items={courses}
              pluralNoun="courses"
              renderItem={course => <CourseRow key={course.id} course={course} />}
            />
          )
        }
      </QueryResult>
      <Button variant="secondary" label="Add course" icon="plus" onPress={() => navigate('CourseForm')} />
    </Section>
  );
}
