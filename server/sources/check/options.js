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

export const USAGE = `Reads every catalogue entry once, within the request budget.

Usage: npm run sources:check -- [options]

  --site <name>       only this site: ${siteNames}
  --days <number>     how far ahead to look (default ${DEFAULT_DAYS})
  --save <directory>  write the raw replies there, for a bug report
  --help              show this text

Exit code: 0 if all reads succeed, 1 if any fails, 2 for an invalid option or setting.`;

const OPTIONS = {
  site: { type: 'string' },
  days: { type: 'string', default: String(DEFAULT_DAYS) },
  save: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

function parseArguments(args) {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    const [summary] = error.message.split(/\.\s/);
    throw new Error(`${summary}. See npm run sources:check -- --help`);
  }
}

/**
 * @param {string[]} args
 * @returns {{ sites: string[], days: number, outputDirectory?: string, help?: boolean }}
 * @throws {Error} with a message for the operator
 */
export function readOptions(args) {
  const values = parseArguments(args);

  const site = sitesByName.get(values.site?.toLowerCase().replace(/[_ ]/g, '-'));
  if (values.site !== undefined && !site) {
    throw new Error(`--site must be one of ${siteNames}, not ${quote(values.site)}.`);
  }
  const days = Number(values.days);
  if (!Number.isInteger(days) || days < 1 || days > MAX_DAYS) {
    throw new Error(`--days must be an integer from 1 to ${MAX_DAYS}, not ${quote(values.days)}.`);
  }
  if (values.save === '') throw new Error('--save must be a directory path, not "".');

  const sites = site ? [site] : Object.keys(SITES);
  return { sites, days, outputDirectory: values.save, help: values.help };
}
