import type { ReactNode } from 'react';

export function FirstLaunchScreen(): ReactNode {
  return null;
}
