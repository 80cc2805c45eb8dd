import type { Unsubscribe } from '../device/types';

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** With `shouldBuffer`, values emitted while there is no listener go to the next one that subscribes. */
export function createEmitter<Value>({ shouldBuffer = false } = {}): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    emit(value) {
      if (shouldBuffer && listeners.size === 0) bufferedValues.push(value);
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
