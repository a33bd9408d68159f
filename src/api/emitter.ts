export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    /** Returns a function that stops the listener. */
    subscribe: (listener: (event: Event) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => listeners.forEach(listener => listener(event)),
  };
}
