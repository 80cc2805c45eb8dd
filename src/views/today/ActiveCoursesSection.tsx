import type { ReactNode } from 'react';

import { ListCard } from '../../component/layout/Card';
import { Section } from '../../component/layout/Section';
import { CourseRow } from '../treatment/course/CourseRow';
import { useTodayValue } from './useTodayValue';

export function ActiveCoursesSection(): ReactNode {
  const activeCourses = useTodayValue('activeCourses');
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
