/** The command line of `npm run sources:check`. */
import { parseArgs } from 'node:util';
import { quote } from '../reading/failures.js';
import { SITES } from '../sites.js';

const DEFAULT_DAYS = 90;
const MAX_DAYS = 730;

const sitesByName = new Map(
  Object.keys(SITES).map((site) => [site.toLowerCase().replaceAll('_', '-'), site]),
);
const siteNames = [...sitesByName.keys()].join(', ');

export const USAGE = `Reads every catalogue entry once, and exits with 1 if any read fails.

Usage: npm run sources:check -- [options]

  --site <name>    only this site: ${siteNames}
  --days <number>  how far ahead to look (default ${DEFAULT_DAYS})
  --save <folder>  keep the raw replies there, for a bug report
  --help           show this text`;

/**
 * @param {string[]} args
 * @returns {{ sites: string[], days: number, save?: string, help?: boolean }}
 * @throws {Error} with a message for the operator
 */
export function readOptions(args) {
  const { values } = parseArgs({
    args,
    options: {
      site: { type: 'string' },
      days: { type: 'string', default: String(DEFAULT_DAYS) },
      save: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });

  const site = sitesByName.get(values.site?.toLowerCase().replace(/[_ ]/g, '-'));
  if (values.site !== undefined && !site) {
    throw new Error(`--site must be one of ${siteNames}, not ${quote(values.site)}.`);
  }
  const days = Number(values.days);
  if (!Number.isInteger(days) || days < 1 || days > MAX_DAYS) {
    throw new Error(`--days must be a whole number from 1 to ${MAX_DAYS}.`);
  }
  return { sites: site ? [site] : Object.keys(SITES), days, save: values.save, help: values.help };
}
