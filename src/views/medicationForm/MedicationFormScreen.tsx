import type { ReactNode } from 'react';

export function MedicationFormScreen(): ReactNode {
  return null;
}
