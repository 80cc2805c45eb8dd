import type { ReactNode } from 'react';

export function OrganOrderRow(): ReactNode {
  return null;
}
