import { createEmitter } from './emitter.js';

/**
 * What a stand-in phone remembers outside the app, such as its permission and its subscription.
 * @param {string | null} [saved] the JSON of an earlier run
 * @param {(json: string) => void} [save] keeps it for the next
 */
export function createMemory(saved = null, save = () => {}) {
  const changes = createEmitter();
  let values = JSON.parse(saved ?? '{}');
  return {
    read: () => values,
    write(changed) {
      values = { ...values, ...changed };
      save(JSON.stringify(values));
      changes.emit(changed);
    },
    /** The handler gets only the values that were written. */
    onChange: changes.on,
  };
}
