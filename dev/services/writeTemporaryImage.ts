import { MAX_PHOTO_EDGE_PX, type TemporaryImage } from '../../src/utils/logging/photo/types';
import { writeFile } from './opfs';
import { CACHE_DIRECTORY } from './opfsFileStore';

const JPEG_QUALITY = 0.8;

/** Resizes `source` to fit MAX_PHOTO_EDGE_PX and writes it as a JPEG without metadata. */
export async function writeTemporaryImage(source: ImageBitmap | HTMLCanvasElement): Promise<TemporaryImage> {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);

  const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.jpg`;
  // `toBlob` encodes only in idle time, which can delay each image by a second or more.
  const response = await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
  await writeFile(path, await response.blob());
  return { path, width, height };
}
