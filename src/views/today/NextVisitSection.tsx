import type { ReactNode } from 'react';

export function NextVisitSection(): ReactNode {
  return null;
}
