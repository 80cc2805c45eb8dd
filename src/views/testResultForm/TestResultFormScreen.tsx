import type { ReactNode } from 'react';

export function TestResultFormScreen(): ReactNode {
  return null;
}
