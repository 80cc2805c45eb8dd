import type { ReactNode } from 'react';

export function TaperPlanScreen(): ReactNode {
  return null;
}
