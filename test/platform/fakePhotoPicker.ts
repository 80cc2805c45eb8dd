import type { PhotoPicker, PhotoPickResult } from '../../src/api/platform/PhotoPicker';
import { createObservable, type Observable } from '../../src/utils/state/observable';

export interface FakePhotoPicker extends PhotoPicker {
  isCameraDenied: Observable<boolean>;
  selectionLimits: number[];
  /** Queues the result of one `pickFromLibrary` call. With an empty queue, the user cancels. */
  enqueueResult(result: PhotoPickResult): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const isCameraDenied = createObservable(false);
  const selectionLimits: number[] = [];
  const results: PhotoPickResult[] = [];
  return {
    isCameraDenied,
    selectionLimits,
    enqueueResult: result => void results.push(result),
    requestCameraPermission: async () => !isCameraDenied.get(),
    async pickFromLibrary(selectionLimit) {
      selectionLimits.push(selectionLimit);
      return results.shift() ?? { status: 'cancelled' };
    },
  };
}
