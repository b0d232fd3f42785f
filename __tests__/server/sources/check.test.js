import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createFixture } from './support/fixture.js';

const SCRIPT_PATH = fileURLToPath(
  new URL('../../../server/sources/check/index.js', import.meta.url),
);

const fixture = createFixture();
const zwolle = { serviceId: 'ind-biometrics', locationId: 'ind-zwolle' };

const runCommand = (...args) =>
  new Promise((resolve) => {
    const env = { ...process.env, ...fixture.sites.env, SOURCE_REQUESTS_PER_MINUTE: '100000' };
    execFile(process.execPath, [SCRIPT_PATH, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });

describe('a successful run with --site ind', () => {
  let earliestSlot;
  let result;

  beforeAll(async () => {
    earliestSlot = fixture.publishSlot(zwolle, 3);
    fixture.publishSlot(zwolle, 4);
    result = await runCommand('--site', 'ind');
  });

  it('prints the origin of only that site', () => {
    expect(result.stdout.match(/^\w+ \(http.*/gm)).toEqual([`IND (${fixture.sites.env.IND_URL})`]);
  });

  it('prints the progress, slot count and earliest slot of a location', () => {
    expect(result.stdout).toMatch(
      new RegExp(`3/\\d+ +ind-biometrics +ind-zwolle +ok +2 slots, earliest ${earliestSlot}`),
    );
  });

  it('prints "empty" for a location without slots', () => {
    expect(result.stdout).toMatch(/ind-document-collection +ind-zwolle +empty/);
  });

  it('lists a location that the catalogue lacks', () => {
    expect(result.stdout).toMatch(
      /lacks the location "IND Service Point Goes".* for ind-biometrics/,
    );
  });

  it('prints the totals', () => {
    expect(result.stdout).toMatch(/^1 ok, \d+ empty, 0 failed$/m);
  });

  it('exits with code 0', () => {
    expect(result.exitCode).toBe(0);
  });
});

it('prints the reason for a failed read and exits with code 1', async () => {
  fixture.sites.setFault('IND', 'server-error', zwolle);

  expect(await runCommand('--site', 'ind')).toMatchObject({
    stdout: expect.stringMatching(/ind-biometrics +ind-zwolle +FAILED +the site answered HTTP 500/),
    exitCode: 1,
  });
});

it('sends no further request to a site after HTTP 403', async () => {
  fixture.sites.setFault('UTRECHT', 'forbidden');

  await runCommand('--site', 'utrecht');

  expect(fixture.getRequestUrls('UTRECHT')).toHaveLength(1);
});

describe('--save', () => {
  let outputDirectory;
  const readOutputFile = (fileName) => readFileSync(join(outputDirectory, fileName), 'utf8');

  beforeAll(async () => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'plekje-replies-'));
    await runCommand('--site', 'ind', '--save', outputDirectory);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('writes each body unchanged', () => {
    expect(readOutputFile('0001-ind.txt')).toBe(')]}\',\n{"status":"OK","data":[]}');
  });

  it('writes an index with the status and URL of each file', () => {
    expect(readOutputFile('index.tsv')).toMatch(
      /^0001-ind.txt\t200\thttp:.*\/slots\?productKey=BIO&persons=1$/m,
    );
  });
});

it.each([
  [
    'an unknown site',
    ['--site', 'delft'],
    /--site must be one of ind, den-haag, rotterdam, utrecht/,
  ],
  ['zero days', ['--days', '0'], /--days must be an integer from 1 to 730, not "0"/],
  ['an unknown option', ['--everything'], /Unknown option '--everything'.*--help/],
  ['a missing value', ['--save', '--site', 'ind'], /'--save'.*--help/],
  ['an empty directory path', ['--save='], /--save must be a directory path/],
  ['a file as the directory', ['--save', SCRIPT_PATH], /--save cannot write to/],
])('rejects %s with one line and exit code 2', async (description, args, messagePattern) => {
  const { exitCode, stderr } = await runCommand(...args);

  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(messagePattern)]);
  expect(exitCode).toBe(2);
});

it.each([
  ['den-haag-id-card', 'Rijbewijs afhalen', ['den-haag-spui', 'den-haag-leyweg']],
  ['rotterdam-id-card', 'Identiteitskaart afhalen', ['rotterdam-centrum', 'rotterdam-hoogvliet']],
  ['utrecht-emigration', 'Utrecht International Center', ['utrecht-stadskantoor']],
])("maps the site's lists for %s to catalogue ids", async (calendar, unknownName, locationIds) => {
  const { services, locations } = await fixture.sources.survey(calendar);

  expect(services).toContainEqual(
    expect.objectContaining({ name: unknownName, knownAs: undefined }),
  );
  expect(services).toContainEqual(expect.objectContaining({ knownAs: calendar }));
  expect(locations.map(({ knownAs }) => knownAs)).toEqual(locationIds);
});
