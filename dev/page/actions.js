import { createEmitter } from '../standIns/emitter.js';
import { byId } from './dom.js';

const SHOWN_MS = 8000;

const successes = createEmitter();
let latestAction = 0;

export const afterEachAction = successes.on;

export async function callPanelApi(method, path, body) {
  const response = await fetch(`/dev/api/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }).catch((cause) => {
    throw new Error('The dev server does not answer. Is "npm run dev" running?', { cause });
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

function show(state, text) {
  const outcome = byId('outcome');
  outcome.dataset.state = state;
  outcome.textContent = text;
}

export const showFailure = (error) => show('failed', error.message);

/**
 * Runs one of the panel's actions, and says how it is going and how it ended.
 * @param {string} busyText
 * @param {() => Promise<string>} action resolves to the words for its outcome
 */
export async function perform(busyText, action) {
  const number = ++latestAction;
  const showIfLatest = (state, text) => number === latestAction && show(state, text);
  show('busy', busyText);
  try {
    showIfLatest('done', await action());
    successes.emit();
  } catch (error) {
    showIfLatest('failed', error.message);
  }
  setTimeout(() => showIfLatest('done', ''), SHOWN_MS);
}
