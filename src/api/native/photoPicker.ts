import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import { MAX_PHOTO_EDGE_PX, type TemporaryImage } from '../../utils/logging/photo/types';
import type { PhotoPicker, PhotoPickResult } from '../platform/PhotoPicker';
import { toFilePath } from './fileUrl';
import { removeLibraryTemporaryFiles } from './libraryTemporaryFiles';
import { saveTemporaryImage } from './saveTemporaryImage';

/**
 * Returns null if `asset` is unusable. The library returns the original file, metadata included, for a GIF on iOS
 * and after a failed resize on Android, so every asset is re-encoded. nitro-image ignores EXIF orientation on
 * Android, where the patch in patches/ makes the picker rotate the pixels.
 */
async function reencodeAsset({ uri, width = 0, height = 0 }: Asset): Promise<TemporaryImage | null> {
  if (uri === undefined || Math.max(width, height) > MAX_PHOTO_EDGE_PX) return null;
  const { Images } = await import('react-native-nitro-image');
  const image = await Images.loadFromFileAsync(toFilePath(uri)).catch(() => null);
  return image === null ? null : saveTemporaryImage(image);
}

async function pickImages(selectionLimit: number): Promise<PhotoPickResult> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
    // At quality 1, Android returns a small image without decoding or rotating it.
    quality: 0.9,
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  // One file of an unsupported type fails the whole selection.
  if (assets === undefined) return { status: 'picked', images: [], unusableCount: 1 };

  // Android's fallback for devices without the system photo picker ignores `selectionLimit`.
  const results = await Promise.all(assets.slice(0, selectionLimit).map(reencodeAsset));
  const images = results.filter(image => image !== null);
  return { status: 'picked', images, unusableCount: results.length - images.length };
}

export const photoPicker: PhotoPicker = {
  async requestCameraPermission() {
    const { VisionCamera } = await import('react-native-vision-camera');
    return VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();
  },

  pickFromLibrary: selectionLimit =>
    pickImages(selectionLimit).finally(() => removeLibraryTemporaryFiles('imagePicker')),
};
