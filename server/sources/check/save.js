/** Keeps raw replies for a bug report. */
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Each body goes into a numbered `.txt` file, so that opening a saved page runs none of its scripts.
 * `index.tsv` gives each file's status and address.
 * @returns {(reply: import('../sites.js').RawReply) => void}
 */
export function createReplyWriter(outputDirectory) {
  const indexPath = join(outputDirectory, 'index.tsv');
  try {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(indexPath, 'file\tstatus\turl\n');
  } catch (error) {
    throw new Error(`--save cannot write to "${outputDirectory}" (${error.code}).`);
  }
  let replyCount = 0;

  return ({ site, url, status, body }) => {
    replyCount += 1;
    const fileName = `${String(replyCount).padStart(4, '0')}-${site.toLowerCase()}.txt`;
    writeFileSync(join(outputDirectory, fileName), body);
    appendFileSync(indexPath, `${fileName}\t${status}\t${url}\n`);
  };
}
