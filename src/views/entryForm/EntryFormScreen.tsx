import type { ReactNode } from 'react';

export function EntryFormScreen(): ReactNode {
  return null;
}
