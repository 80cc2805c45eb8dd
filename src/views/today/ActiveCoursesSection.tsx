import type { ReactNode } from 'react';

export function ActiveCoursesSection(): ReactNode {
  return null;
}
