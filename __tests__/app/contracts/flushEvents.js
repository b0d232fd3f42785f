/** Advances the fake timers, so that an implementation may deliver its events asynchronously. */
export const flushEvents = () => jest.advanceTimersByTimeAsync(1_000);
