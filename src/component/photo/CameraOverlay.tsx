import { type ReactNode, useRef, useState } from 'react';

import type { TemporaryImage } from '../../utils/logging/photo/types';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { Button, IconButton } from '../form/Button';
import { Fill, Row } from '../layout/Flex';
import type { CameraHandle, CameraProps } from '../platform/PlatformComponents';
import { usePlatform } from '../platform/PlatformProvider';
import { PhotoOverlay } from './PhotoOverlay';

interface CameraOverlayProps {
  /** Takes ownership of the file. The overlay closes once it resolves, and offers another try if it rejects. */
  onCapture(image: TemporaryImage): Promise<void>;
  onClose(): void;
  onError(error: unknown): void;
}

export function CameraOverlay({ onCapture, onClose, onError }: CameraOverlayProps): ReactNode {
  const { Camera } = usePlatform().components;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraProps['facing']>('back');
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed' | 'unavailable'>('ready');

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus('capturing');
    try {
      await onCapture(await cameraRef.current.capturePhoto());
      onClose();
    } catch (error) {
      onError(error);
      setStatus('failed');
    }
  }

  function switchCamera(): void {
    setFacing(facing === 'back' ? 'front' : 'back');
    setStatus('ready');
  }

  const isCapturing = status === 'capturing';
  const isUnavailable = status === 'unavailable';
  const controls = (
    <>
      {status === 'failed' && <Notice isError message="The photo could not be taken. Try again." />}
      <Row>
        <Fill>
          <Button label="Take photo" icon="camera" isDisabled={isCapturing || isUnavailable} onPress={capturePhoto} />
        </Fill>
        <IconButton
          variant="secondary"
          label="Switch camera"
          icon="switch-camera"
          isDisabled={isCapturing}
          onPress={switchCamera}
        />
      </Row>
    </>
  );

  return (
    <PhotoOverlay title="Camera" footer={controls} onClose={onClose}>
      {isUnavailable ? (
        <EmptyState
          icon="camera-off"
          title="This camera is not available."
          message="Switch camera or use the library."
        />
      ) : (
        <Camera ref={cameraRef} facing={facing} onUnavailable={() => setStatus('unavailable')} />
      )}
    </PhotoOverlay>
  );
}
