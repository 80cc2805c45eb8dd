import type { ReactNode } from 'react';

export function DisclaimerScreen(): ReactNode {
  return null;
}
