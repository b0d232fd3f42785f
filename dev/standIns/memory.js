import { createEmitter } from './emitter.js';

/**
 * What a stand-in phone remembers outside the app, such as its permission and its subscription.
 * @param {object} [saved] the values of an earlier run
 * @param {(values: object) => void} [save] keeps them for the next
 */
export function createMemory(saved = {}, save = () => {}) {
  const changes = createEmitter();
  let values = saved;
  return {
    read: () => values,
    write(changed) {
      values = { ...values, ...changed };
      save(values);
      changes.emit(changed);
    },
    /** The handler gets only the values that were written. */
    onChange: changes.on,
  };
}
