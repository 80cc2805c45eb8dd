import { type PropsWithChildren, type ReactNode, useContext, useLayoutEffect } from 'react';
// eslint-disable-next-line no-restricted-syntax -- Modal is used only outside iOS.
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { Fill } from '../layout/Flex';
import { Concealable, CoverContext } from './Concealable';
import { DoubleTapBlocker } from './DoubleTapGuard';
import { ToastOutlet } from './ToastOutlet';

interface OverlayProps {
  label: string;
  /** Called for the Android back button, VoiceOver's escape gesture and the Escape key. */
  onClose(): void;
}

/**
 * On iOS a `Modal` is a view controller. UIKit refuses to present one during another transition, and dismisses a
 * share sheet or second modal above it in its place, which leaves an invisible view that blocks every touch.
 * This layer is a plain subview of the window, so it can be mounted, nested and unmounted at any time.
 */
function WindowLayer({ onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* A touch would otherwise bubble to the React ancestors that lie beneath the layer. */}
      <Fill onStartShouldSetResponder={() => true} onAccessibilityEscape={onClose}>
        {children}
      </Fill>
    </FullWindowOverlay>
  );
}

function ModalLayer({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;

/** A full-window layer that holds the focus. It lies above the root view, so it has its own gesture root and cover. */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const isConcealed = useContext(CoverContext) !== null;
  return (
    <Layer label={isConcealed ? 'Firn is locked' : label} onClose={() => isConcealed || onClose()}>
      <GestureHandlerRootView>
        <Concealable>
          {children}
          <ToastOutlet isInOverlay />
          <DoubleTapBlocker />
        </Concealable>
      </GestureHandlerRootView>
    </Layer>
  );
}
