/** Push and billing are a publisher's code, and a call of theirs that hangs must not hang the app. */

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
