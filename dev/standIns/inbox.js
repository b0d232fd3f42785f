const RETRY_MS = 2000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function untilOnline(memory) {
  return new Promise((resolve) => {
    const stop = memory.onChange(check);
    function check() {
      if (memory.read().connection !== 'online') return;
      stop();
      resolve();
    }
    check();
  });
}

/** The dev server holds this request until the relay has something new for the token. */
async function nextMessages(origin, { token, lastMessageId }) {
  try {
    const query = new URLSearchParams({ token, after: lastMessageId });
    const response = await fetch(`${origin}/dev/inbox?${query}`);
    return await response.json();
  } catch {
    // The dev server is restarting. A phone, too, just keeps trying to reach its push service.
    await pause(RETRY_MS);
    return [];
  }
}

/** Hands each of the relay's messages for this phone to `deliver`, once the phone is online. */
export async function collectMessages({ origin, memory, deliver }) {
  for (;;) {
    const messages = await nextMessages(origin, memory.read());
    await untilOnline(memory);
    for (const message of messages) {
      memory.write({ lastMessageId: message.id });
      deliver(message);
    }
  }
}
