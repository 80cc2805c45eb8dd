import type { ReactNode } from 'react';

export function TreatmentsScreen(): ReactNode {
  return null;
}
