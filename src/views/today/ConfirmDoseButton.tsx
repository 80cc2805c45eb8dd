import type { ReactNode } from 'react';

export function ConfirmDoseButton(): ReactNode {
  return null;
}
