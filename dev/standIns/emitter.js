/** One kind of event. `on` returns its unsubscribe. */
export function createEmitter() {
  const handlers = new Set();
  return {
    on(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    // One handler may unsubscribe a later one.
    emit: (value) => [...handlers].forEach((handler) => handlers.has(handler) && handler(value)),
    isHeard: () => handlers.size > 0,
    clear: () => handlers.clear(),
  };
}
