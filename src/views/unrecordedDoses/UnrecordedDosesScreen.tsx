import type { ReactNode } from 'react';

export function UnrecordedDosesScreen(): ReactNode {
  return null;
}
