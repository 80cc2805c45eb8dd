import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a later, interruptible render, so that they do not delay the content above them. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
