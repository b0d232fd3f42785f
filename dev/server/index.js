/** `npm run dev`: the app, the real server and every stand-in behind one address. */
import { createRequire } from 'node:module';
import { devDatabase } from './database.js';
import { prepareExpo } from './expo.js';
import { createReadableLog } from './log.js';
import { readOptions } from './options.js';
import { startStack } from './stack.js';

// Expo finds this computer's address with the same package, which offers no `import` entry.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

let isShuttingDown = false;

async function runDevServer() {
  const { port, phone } = readOptions(process.argv.slice(2), process.env);
  const databaseUrl = await devDatabase(process.env);
  const lanAddress = phone ? (await lanNetwork({ noDhcp: true })).address : undefined;

  const expo = await prepareExpo(lanAddress);
  const stack = await startStack({
    databaseUrl,
    port,
    lanAddress,
    env: process.env,
    app: expo.proxy,
    log: createReadableLog(),
  });
  stack.sites.seed();

  // Otherwise Expo would outlive an exit caused by an error.
  process.on('exit', expo.stop);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      // Ctrl-C sends SIGINT twice: from the terminal and forwarded by npm.
      if (isShuttingDown) return;
      isShuttingDown = true;
      expo.stop();
      stack.stop().then(() => process.exit(0), exitWithError);
    });
  }

  console.log('Building the app. The first time can take a minute.');
  const isBuilt = await expo.start({ devPort: stack.port, onCrash: exitWithError });
  if (isBuilt) console.log(`\nPlekje is ready at ${stack.url}`);
  else console.log(`\nThe app does not build. Fix the error above, then open ${stack.url}`);
  if (phone) console.log(`On a phone on this network, open ${expo.phoneUrl}`);
  console.log('Press Ctrl-C to stop.\n');
}

function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

try {
  await runDevServer();
} catch (error) {
  // A shutdown during the first build aborts the bundle request, which is not a failure.
  if (!isShuttingDown) exitWithError(error);
}
