/** `npm run sources:check`: for an operator's first day, and for when a site changes. */
import { readSourceSettings } from '../../settings.js';
import { createSources } from '../index.js';
import { createOneRunGate } from './gate.js';
import { USAGE, readOptions } from './options.js';
import { runCheck } from './run.js';
import { createReplyWriter } from './save.js';

/** Exits with code 2 if an argument or a setting is invalid. */
function readConfiguration() {
  try {
    const options = readOptions(process.argv.slice(2));
    const settings = readSourceSettings(process.env);
    const onReply = options.outputDirectory && createReplyWriter(options.outputDirectory);
    return { options, settings, onReply };
  } catch (error) {
    console.error(error.message);
    process.exit(2);
  }
}

/** Takes pino's arguments and prints only the message, since the table has each failure's reason. */
const printLogMessage = (...args) => console.error(`  ${args.at(-1)}`);

const { options, settings, onReply } = readConfiguration();

if (options.help) {
  console.log(USAGE);
} else {
  const log = { warn: printLogMessage, error: printLogMessage };
  const sources = createSources(settings, { log, gate: createOneRunGate(), onReply });
  try {
    const isSuccess = await runCheck(
      sources,
      { ...options, origins: settings.origins },
      console.log,
    );
    if (options.outputDirectory) console.log(`Raw replies are in ${options.outputDirectory}`);
    process.exitCode = isSuccess ? 0 : 1;
  } finally {
    await sources.close();
  }
}
