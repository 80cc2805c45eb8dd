import { useSyncExternalStore } from 'react';

import type { Observable } from '../../utils/state/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
