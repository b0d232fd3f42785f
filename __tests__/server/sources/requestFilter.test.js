import { createBrowserAccess } from '../../../server/sources/access/browser.js';
import { createChromium } from '../../../server/sources/access/chromium.js';
import { BROWSER_RULES } from '../../../server/sources/den-haag/page.js';
import { createBrowserRules } from '../../../server/sources/rotterdam/rules.js';
import { TIMEOUTS, createFixture } from './support/fixture.js';

const fixture = createFixture();
const denHaag = { serviceId: 'den-haag-re-registration', locationId: 'den-haag-assigned-office' };

let chromium;

beforeAll(() => {
  chromium = createChromium({ path: process.env.CHROMIUM_PATH, log: fixture.log });
});

afterAll(() => chromium.close());

/** Runs `action` on a page of `site`, with requests filtered by the reader's `rules`. */
function runOnPage(site, rules, action) {
  const origin = fixture.sites.env[`${site}_URL`];
  const options = {
    site,
    origin,
    chromium,
    gate: fixture.gate,
    requestsPerMinute: 240,
    timeouts: TIMEOUTS,
    closing: new AbortController().signal,
  };
  return createBrowserAccess(options, rules).visit((visit) =>
    visit.runAction('hold a slot', (page) => action(page, origin)),
  );
}

/** Runs `trigger` and waits until its POST request is answered or blocked. */
async function waitForPost(page, trigger) {
  const isPost = (request) => request.method() === 'POST';
  const [request] = await Promise.all([page.waitForRequest(isPost), trigger()]);
  await request.response();
}

async function selectDenHaagTime(page, origin) {
  fixture.sites.setVariant('DEN_HAAG', { opensOnFirstFree: true });
  fixture.publishSlot(denHaag, 2, '09:00');
  await page.goto(`${origin}/?product=35`);
  await page.getByText('Volgende stap').click();
  await waitForPost(page, () => page.locator('#time-select').selectOption('09:00'));
}

async function clickRotterdamCard(page, origin) {
  fixture.sites.setVariant('ROTTERDAM', { skipsPeople: true });
  await page.goto(`${origin}/afspraak/maken/product/indienen-naturalisatieverzoek`);
  await waitForPost(page, () => page.getByRole('button', { name: 'Centrum' }).click());
}

describe.each([
  ['DEN_HAAG', () => BROWSER_RULES, selectDenHaagTime],
  ['ROTTERDAM', () => createBrowserRules(fixture.sites.env.ROTTERDAM_URL), clickRotterdamCard],
])('a request that would hold a slot at %s', (site, getRules, holdSlot) => {
  it("is blocked by the reader's rules", async () => {
    await runOnPage(site, getRules(), holdSlot);

    expect(fixture.sites.holds()).toEqual([]);
  });

  it('is recorded by the stand-in when the rules allow it', async () => {
    await runOnPage(site, { ...getRules(), mayPost: () => true }, holdSlot);

    expect(fixture.sites.holds()).toHaveLength(1);
    // The fixture's afterEach hook would fail on this hold.
    fixture.sites.reset();
  });
});

it('loads scripts but no images', async () => {
  await fixture.readLocation(denHaag);

  expect(fixture.getRequestUrls('DEN_HAAG')).toContain('/scripts/portal.js');
  expect(fixture.getRequestUrls('DEN_HAAG')).not.toContain('/logo.png');
});
