import { type ReactNode, useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { TemporaryImage } from '../../utils/logging/photo/types';
import type { CameraProps } from '../platform/PlatformComponents';
import { usePlatform } from '../platform/PlatformProvider';

/** Takes ownership of `image`. */
export type SaveImage = (image: Image) => Promise<TemporaryImage>;

interface NativeCameraProps extends CameraProps {
  saveImage: SaveImage;
}

export function NativeCamera({ ref, facing, saveImage, onUnavailable }: NativeCameraProps): ReactNode {
  const { device } = usePlatform();
  const lifecycleState = useSyncExternalStore(device.subscribeToLifecycle, device.getLifecycleState);
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        return await saveImage(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={lifecycleState !== 'background'}
      outputs={[photoOutput]}
      // A mirrored photo would show a lesion on the wrong side of the body.
      mirrorMode="off"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onUnavailable}
    />
  );
}
