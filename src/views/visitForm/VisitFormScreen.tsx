import type { ReactNode } from 'react';

export function VisitFormScreen(): ReactNode {
  return null;
}
