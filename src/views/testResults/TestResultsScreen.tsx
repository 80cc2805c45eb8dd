import type { ReactNode } from 'react';

export function TestResultsScreen(): ReactNode {
  return null;
}
