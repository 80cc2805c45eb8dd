import type { PropsWithChildren, ReactNode } from 'react';

import { Overlay } from './Overlay';
import { Sheet, type SheetProps } from './Sheet';

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Dialog(props: PropsWithChildren<SheetProps>): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Sheet {...props} />
    </Overlay>
  );
}
