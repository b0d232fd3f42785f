/**
 * Stops waiting for a promise when a signal aborts, since Playwright's calls cannot be cancelled.
 * @template Result
 * @param {Promise<Result>} promise
 * @param {AbortSignal} signal a short-lived one, as the listener stays on it
 * @returns {Promise<Result>}
 */
export const unlessAborted = (promise, signal) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
    promise.then(resolve, reject);
  });
