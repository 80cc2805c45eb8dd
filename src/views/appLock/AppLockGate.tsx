import type { PropsWithChildren, ReactNode } from 'react';

export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
