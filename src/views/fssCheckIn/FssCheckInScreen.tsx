import type { ReactNode } from 'react';

export function FssCheckInScreen(): ReactNode {
  return null;
}
