/** Runs an async job one at a time, so that a double tap cannot start it twice. */
import { useRef, useState } from 'react';

export default function useTask(job) {
  const [isBusy, setIsBusy] = useState(false);
  // State lags a render behind, and a second tap can land before that.
  const isRunning = useRef(false);

  async function run() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await job();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
