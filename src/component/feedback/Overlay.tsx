import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { Modal } from 'react-native';

/** True while the app is locked. A native modal lies above the lock screen, so overlays hide themselves. */
export const IsConcealedContext = createContext(false);

interface OverlayProps {
  label: string;
  /** Called for the Android back button and the Escape key. */
  onClose(): void;
}

/**
 * A full-window modal layer that holds the focus. Use it instead of `Modal`. It has no transition, because iOS
 * cannot present a picker or share sheet while a modal is still being dismissed.
 */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const isConcealed = useContext(IsConcealedContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={!isConcealed}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
