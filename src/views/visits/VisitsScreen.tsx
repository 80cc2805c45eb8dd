import type { ReactNode } from 'react';

export function VisitsScreen(): ReactNode {
  return null;
}
