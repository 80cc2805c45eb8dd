import type { ReactNode } from 'react';

export function BackupRow(): ReactNode {
  return null;
}
