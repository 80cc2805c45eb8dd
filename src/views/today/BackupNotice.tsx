import type { ReactNode } from 'react';

export function BackupNotice(): ReactNode {
  return null;
}
