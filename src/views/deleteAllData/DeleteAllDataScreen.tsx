import type { ReactNode } from 'react';

export function DeleteAllDataScreen(): ReactNode {
  return null;
}
