import type { ReactNode } from 'react';

export function CourseFormScreen(): ReactNode {
  return null;
}
