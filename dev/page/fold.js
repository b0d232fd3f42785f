import { byId } from './dom.js';

/**
 * At phone width the panel and the phone take turns.
 * @returns {() => void} folds the panel away
 */
export function bindFold() {
  const button = byId('fold');
  const setOpen = (open) => button.setAttribute('aria-expanded', open);
  button.addEventListener('click', () => setOpen(button.getAttribute('aria-expanded') !== 'true'));
  return () => setOpen(false);
}
