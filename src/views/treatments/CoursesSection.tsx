import type { ReactNode } from 'react';

export function CoursesSection(): ReactNode {
  return null;
}
