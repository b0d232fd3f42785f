/** Decides when to sync: one at a time, and again and again for as long as the app is visible. */
import ApiFailure from '../../services/api/ApiFailure';
import { selectMonitors, selectUnsentMonitors, serverNow } from '../selectors';
import { connectionChanged } from '../slices/sessionSlice';
import { syncOnce } from './syncOnce';

const SHORTEST_WAIT_MS = 1_000;
const USUAL_WAIT_MS = 30_000;
const LONGEST_RETRY_AFTER_MS = 300_000;

/** Someone who has just saved is watching for the first check: ask soon, and then ever less often. */
function waitAfterSuccess(state) {
  if (selectUnsentMonitors(state).length > 0) return SHORTEST_WAIT_MS;
  const waits = selectMonitors(state)
    .filter(({ awaitsCheckSince }) => awaitsCheckSince !== null)
    .map(({ awaitsCheckSince }) => (serverNow(state) - awaitsCheckSince) / 2);
  return Math.max(SHORTEST_WAIT_MS, Math.min(USUAL_WAIT_MS, ...waits));
}

function waitAfterFailure({ kind, retryAfterMs = 0 }, earlierFailures) {
  if (kind === 'refused') return USUAL_WAIT_MS;
  const backoff = Math.min(SHORTEST_WAIT_MS * 2 ** earlierFailures, USUAL_WAIT_MS);
  return Math.max(backoff, Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS));
}

export default function createSyncer({ dispatch, getState }) {
  let isAwake = false;
  let running = null;
  let queued = null;
  let failures = 0;
  let timer;

  /** @returns {Promise<number>} how long to wait before the next */
  async function attempt() {
    try {
      await dispatch(syncOnce());
      failures = 0;
      return waitAfterSuccess(getState());
    } catch (failure) {
      if (!(failure instanceof ApiFailure)) console.error(failure);
      dispatch(connectionChanged(failure.kind ?? 'temporary'));
      return waitAfterFailure(failure, failures++);
    }
  }

  /** Resolves once a sync that began after this call has ended, however it ended. */
  function sync() {
    if (running) {
      queued ??= running.then(() => {
        queued = null;
        return sync();
      });
      return queued;
    }
    clearTimeout(timer);
    running = attempt().then((wait) => {
      running = null;
      if (isAwake) timer = setTimeout(sync, wait);
    });
    return running;
  }

  return {
    sync,
    wake() {
      isAwake = true;
      dispatch(connectionChanged('connecting'));
      return sync();
    },
    sleep() {
      isAwake = false;
      clearTimeout(timer);
    },
  };
}
