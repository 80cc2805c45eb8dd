import type { ReactNode } from 'react';

export function CustomListsScreen(): ReactNode {
  return null;
}
