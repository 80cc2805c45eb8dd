import type { ReactNode } from 'react';

export function LogAgainSection(): ReactNode {
  return null;
}
