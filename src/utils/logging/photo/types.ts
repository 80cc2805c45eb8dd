import type { Instant } from '../../date/types';

export const MAX_PHOTOS_PER_ENTRY = 6;
export const MAX_PHOTO_EDGE_PX = 1600;

export interface Photo {
  id: string;
  /** `photos/<id>.<extension>`, relative to the journal directory, whose absolute path changes with iOS updates. */
  relativePath: string;
  width: number;
  height: number;
  takenAt: Instant;
}

/** An image in the cache directory that the platform has rotated upright, resized and re-encoded. */
export interface TemporaryImage {
  path: string;
  width: number;
  height: number;
}
