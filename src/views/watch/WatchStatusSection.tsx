import type { ReactNode } from 'react';

export function WatchStatusSection(): ReactNode {
  return null;
}
