import type { ReactNode } from 'react';

import { ListCard } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { useToday } from '../../component/platform/PlatformProvider';
import { useListCoursesQuery } from '../../redux/treatment/courseEndpoints';
import { isCourseActive } from '../../utils/treatment/course/courseRules';
import { CourseRow } from '../treatment/course/CourseRow';

export function ActiveCoursesSection(): ReactNode {
  const today = useToday();
  const activeCourses = useListCoursesQuery().data?.filter(course => isCourseActive(course, today));
  if (!activeCourses?.length) return null;
  return (
    <Section title="Treatment courses">
      <ListCard>
        {activeCourses.map(course => (
          <CourseRow key={course.id} course={course} />
        ))}
      </ListCard>
    </Section>
  );
}
