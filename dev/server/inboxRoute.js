const WAIT_MS = 25_000;

/**
 * Answers with the relay's messages for `token` that came after the one with the id `after`, and
 * waits for one if there is none. Long polling works in a browser and on a phone alike.
 */
export const inboxRoute = (relay) => (request, response) => {
  const { token, after } = request.query;

  function unread() {
    const own = relay.messages.filter((message) => message.token === token);
    // The server may send a message again, under the same id.
    const once = [...new Map(own.map((message) => [message.id, message])).values()];
    return once.slice(once.findIndex(({ id }) => id === after) + 1);
  }

  const timer = setTimeout(answer, unread().length > 0 ? 0 : WAIT_MS);
  const unsubscribe = relay.onMessage((message) => message.token === token && answer());
  response.on('close', stopWaiting);

  function stopWaiting() {
    clearTimeout(timer);
    unsubscribe();
  }

  function answer() {
    stopWaiting();
    response.set('Cache-Control', 'no-store').json(unread());
  }
};
