import type { ReactNode } from 'react';

export function ExportEverythingSection(): ReactNode {
  return null;
}
