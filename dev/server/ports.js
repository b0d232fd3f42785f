import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK = '127.0.0.1';

/** An HTTP server that holds its port but answers nothing yet. Port 0 takes a free one. */
export async function takePort(port = 0, host = LOOPBACK) {
  const http = createServer().listen(port, host);
  try {
    await once(http, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    const remedy = `stop what uses it, or run "npm run dev -- --port ${port + 1}"`;
    throw new Error(`Port ${port} is taken: ${remedy}.`, { cause: error });
  }
  return {
    http,
    port: http.address().port,
    close() {
      http.close();
      http.closeAllConnections();
    },
  };
}

export async function freePort() {
  const { port, close } = await takePort();
  close();
  return port;
}
