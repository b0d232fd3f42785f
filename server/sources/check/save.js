/** Keeps raw replies for a bug report. */
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Each body goes into a numbered `.txt` file, so that opening a saved page runs none of its scripts.
 * `index.tsv` gives each file's status and address.
 * @returns {(reply: import('../sites.js').RawReply) => void}
 */
export function saveRepliesIn(folder) {
  const index = join(folder, 'index.tsv');
  mkdirSync(folder, { recursive: true });
  writeFileSync(index, 'file\tstatus\turl\n');
  let count = 0;

  return ({ site, url, status, body }) => {
    count += 1;
    const file = `${String(count).padStart(4, '0')}-${site.toLowerCase()}.txt`;
    writeFileSync(join(folder, file), body);
    appendFileSync(index, `${file}\t${status}\t${url}\n`);
  };
}
