import type { ReactNode } from 'react';

export function DueMedicationsSection(): ReactNode {
  return null;
}
