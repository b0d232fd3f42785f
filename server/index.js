/** `npm run server`: reads the environment and starts. */
import { createLog } from './log.js';
import { SettingError, readSettings } from './settings.js';
import { startServer } from './start.js';

function explain(error) {
  if (error instanceof SettingError) return error.message;
  const reason = error.message || error.code;
  return error.syscall === 'listen'
    ? `Cannot listen (${reason}): check HOST, PORT and METRICS_PORT.`
    : `Cannot open the database (${reason}): check DATABASE_URL.`;
}

const log = createLog();

try {
  const server = await startServer(readSettings(process.env), log);
  const stopping = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  stopping.then(server.stop).then(() => log.info('stopped'));
  log.info({ url: server.url, metricsUrl: server.metricsUrl }, 'listening');
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
