import type { ReactNode } from 'react';

export function JournalUnavailableScreen(_props: { error: unknown; onRetry(): void }): ReactNode {
  return null;
}
