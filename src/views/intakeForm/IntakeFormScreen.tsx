import type { ReactNode } from 'react';

export function IntakeFormScreen(): ReactNode {
  return null;
}
