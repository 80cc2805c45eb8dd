import type { PhotoPicker } from '../../src/api/platform/PhotoPicker';
import type { TemporaryImage } from '../../src/utils/logging/photo/types';
import { createObservable, type Observable } from '../../src/utils/state/observable';
import { chooseFiles } from './chooseFiles';
import { writeTemporaryImage } from './writeTemporaryImage';

export interface BrowserPhotoPicker extends PhotoPicker {
  isCameraDenied: Observable<boolean>;
}

export function createBrowserPhotoPicker(): BrowserPhotoPicker {
  const isCameraDenied = createObservable(false);
  return {
    isCameraDenied,
    requestCameraPermission: async () => !isCameraDenied.get(),
    async pickFromLibrary(selectionLimit) {
      const files = (await chooseFiles({ accept: 'image/*', multiple: true })).slice(0, selectionLimit);
      if (files.length === 0) return { status: 'cancelled' };

      const images: TemporaryImage[] = [];
      for (const file of files) {
        const bitmap = await createImageBitmap(file, { imageOrientation: 'from-image' }).catch(() => null);
        if (bitmap) images.push(await writeTemporaryImage(bitmap));
        bitmap?.close();
      }
      return { status: 'picked', images, unusableCount: files.length - images.length };
    },
  };
}
