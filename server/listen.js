import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';

/** How long the requests that are under way get to finish when the server stops. */
const GRACE_MS = 3000;

/**
 * Serves an Express app. Port 0 picks a free one.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export async function listen(app, port, host) {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${server.address().port}`,
    async close() {
      const grace = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(grace);
    },
  };
}
