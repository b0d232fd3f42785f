import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Does `work` again and again, with a pause between rounds. A round that fails is logged, and the
 * next one runs all the same.
 * @param {{ name: string, pauseMs: number, log: import('pino').Logger }} loop
 * @param {(stopping: AbortSignal) => unknown} work
 * @returns {() => Promise<void>} stops it, once the running round has ended
 */
export function repeat({ name, pauseMs, log }, work) {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function run() {
    while (!signal.aborted) {
      try {
        await work(signal);
      } catch (err) {
        log.error({ err }, `${name} failed`);
      }
      await Promise.allSettled([sleep(pauseMs, null, { signal })]);
    }
  }

  const running = run();
  return () => {
    stopper.abort();
    return running;
  };
}
