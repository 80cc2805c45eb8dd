import type { ReactNode } from 'react';

export function MedicationScreen(): ReactNode {
  return null;
}
