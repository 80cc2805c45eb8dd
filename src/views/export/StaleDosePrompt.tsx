import type { ReactNode } from 'react';

export function StaleDosePrompt(): ReactNode {
  return null;
}
