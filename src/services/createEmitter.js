export function createEmitter() {
  const listeners = new Set();
  return {
    emit(event) {
      listeners.forEach(listener => listener(event));
    },
    /** Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
