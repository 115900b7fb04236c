export type Unsubscribe = () => void;

export type Subscribe<Event> = (
  listener: (event: Event) => void,
) => Unsubscribe;

export interface EventEmitter<Event> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
  hasListeners: () => boolean;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
    hasListeners: () => listeners.size > 0,
  };
}

/** Buffers the events emitted while there is no listener, and delivers them once, to the next one. */
export function createBufferedEventEmitter<Event>(): EventEmitter<Event> {
  const emitter = createEventEmitter<Event>();
  const bufferedEvents: Event[] = [];
  return {
    ...emitter,
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      bufferedEvents.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },
    emit(event) {
      if (emitter.hasListeners()) {
        emitter.emit(event);
      } else {
        bufferedEvents.push(event);
      }
    },
  };
}
