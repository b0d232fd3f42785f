/** `npm run sources:check`: for an operator's first day, and for when a site changes. */
import pino from 'pino';
import { readSourceSettings } from '../../settings.js';
import { createSources } from '../index.js';
import { createOneRunGate } from './gate.js';
import { USAGE, readOptions } from './options.js';
import { runCheck } from './run.js';
import { saveRepliesIn } from './save.js';

/** Whatever goes wrong here is a mistake in the command or the settings. */
function prepare() {
  try {
    const options = readOptions(process.argv.slice(2));
    const settings = readSourceSettings(process.env);
    return { options, settings, onReply: options.save ? saveRepliesIn(options.save) : undefined };
  } catch (error) {
    console.error(error.message);
    process.exit(2);
  }
}

const { options, settings, onReply } = prepare();

if (options.help) {
  console.log(USAGE);
} else {
  // The table gives each failure's reason, so the log needs no stack traces.
  const serializers = { err: (error) => error.message };
  const log = pino({ base: null, timestamp: false, serializers }, process.stderr);
  const sources = createSources(settings, { log, gate: createOneRunGate(), onReply });
  try {
    process.exitCode = (await runCheck(sources, options, console.log)) ? 0 : 1;
  } finally {
    await sources.close();
  }
}
