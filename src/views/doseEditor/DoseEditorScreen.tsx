import type { ReactNode } from 'react';

export function DoseEditorScreen(): ReactNode {
  return null;
}
