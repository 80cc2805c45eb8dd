import type { Observable } from '../../src/utils/state/observable';

/** Returns the value of `flag` and resets it to false. */
export function consumeFlag(flag: Observable<boolean>): boolean {
  const wasSet = flag.get();
  if (wasSet) flag.set(false);
  return wasSet;
}
