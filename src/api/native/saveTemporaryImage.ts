import type { Image } from 'react-native-nitro-image';

import { MAX_PHOTO_EDGE_PX, type TemporaryImage } from '../../utils/logging/photo/types';
import { createId } from '../../utils/record/createId';
import { getTemporaryRoot } from '../files/paths';
import { fileStore } from './fileStore';

const JPEG_QUALITY_PERCENT = 80;

/** Encodes the pixels of `image` as a JPEG, which discards the source's metadata, and disposes of `image`. */
export async function saveTemporaryImage(image: Image): Promise<TemporaryImage> {
  let resizedImage: Image | undefined;
  try {
    const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    // Required even at scale 1: on iOS, resizing is what applies the orientation flag to the pixels.
    resizedImage = await image.resizeAsync(width, height);
    const path = `${getTemporaryRoot(fileStore)}/${createId()}.jpg`;
    // The library creates missing parent directories.
    await resizedImage.saveToFileAsync(path, 'jpg', JPEG_QUALITY_PERCENT);
    return { path, width, height };
  } finally {
    resizedImage?.dispose();
    image.dispose();
  }
}
