import type { Unsubscribe } from '../../utils/device/types';

interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** Returns an emitter that buffers events while it has no listener, and delivers them to the next one. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];
  return {
    emit(event) {
      if (listeners.size === 0) bufferedEvents.push(event);
      listeners.forEach(listener => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => listeners.delete(listener);
    },
  };
}
