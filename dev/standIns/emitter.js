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
    emit: (value) => [...handlers].forEach((handler) => handler(value)),
    isHeard: () => handlers.size > 0,
    clear: () => handlers.clear(),
  };
}
