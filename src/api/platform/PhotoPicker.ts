import type { TemporaryImage } from '../../utils/logging/photo/types';

export type PhotoPickResult =
  | { status: 'picked'; images: TemporaryImage[]; unusableCount: number }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPicker {
  /** Resolves to whether the camera may be used, prompting if the user has not decided. */
  requestCameraPermission(): Promise<boolean>;
  /** `selectionLimit` is at least 1. The caller owns the returned files. */
  pickFromLibrary(selectionLimit: number): Promise<PhotoPickResult>;
}
