import type { ReactNode } from 'react';

export function PhotosScreen(): ReactNode {
  return null;
}
