import { v7 } from '../libraries/uuid';

/** Returns a time-ordered UUID, so that new rows append to the end of their primary key index. */
export function createId(): string {
  return v7();
}
