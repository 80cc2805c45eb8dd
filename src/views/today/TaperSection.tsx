import type { ReactNode } from 'react';

export function TaperSection(): ReactNode {
  return null;
}
