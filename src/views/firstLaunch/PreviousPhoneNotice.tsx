import type { ReactNode } from 'react';

export function PreviousPhoneNotice(): ReactNode {
  return null;
}
