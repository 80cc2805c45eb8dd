import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';

import { Concealable, CoverContext } from './Concealable';
import { DoubleTapBlocker } from './DoubleTapGuard';

interface OverlayProps {
  label: string;
  /** Called for the Android back button and the Escape key. */
  onClose(): void;
}

/**
 * A full-window modal layer that holds the focus. Use it instead of `Modal`. It has no transition, because iOS
 * cannot present a picker or share sheet while a modal is still being dismissed. The app lock covers it from inside,
 * because iOS cannot dismiss a modal that has a share sheet or another modal above it.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const isConcealed = useContext(CoverContext) !== null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={isConcealed ? 'Firn is locked' : label}
      onRequestClose={() => isConcealed || onClose()}
    >
      <Concealable>
        {children}
        <DoubleTapBlocker />
      </Concealable>
    </Modal>
  );
}
