import type { ReactNode } from 'react';

export function FatigueRatingScreen(): ReactNode {
  return null;
}
