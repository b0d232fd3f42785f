/** Push and billing are a publisher's code, and their failures must not take the app down. */

/** Settles as `call` does, or rejects once `ms` have passed. */
export async function withDeadline(ms, call) {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No answer within ${ms} ms`)), ms);
  });
  try {
    return await Promise.race([call(), deadline]);
  } finally {
    clearTimeout(timer);
  }
}

/** Gives what `subscribe` gives, its unsubscribe. If it throws, the app runs on without those events. */
export function listen(subscribe) {
  try {
    return subscribe();
  } catch (error) {
    console.error(error);
    return undefined;
  }
}
