/** The dev server's own routes, called without a page. */
import { findService } from '../../domain/catalogue.js';
import { getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { registerMonitor } from './support/server.js';

async function expectAlertAtEachClick(request, { relay }) {
  for (let click = 0; click < 3; click += 1) {
    const { slot } = await (await request.post('/dev/api/matching-slots')).json();
    await expect
      .poll(() => relay.messages.map(({ data }) => data.slotStart.slice(0, 16)).slice(click))
      .toEqual([`${slot.day}T${slot.time}`]);
  }
}

test.describe('every matching slot alerts', () => {
  const MONITORS = {
    'at Den Haag': { serviceId: 'den-haag-passport-adult' },
    'at Rotterdam': { serviceId: 'rotterdam-naturalisation' },
    'at Utrecht, for three': { serviceId: 'utrecht-first-registration', persons: 3 },
    'at IND, for four, on Sunday nights': {
      serviceId: 'ind-biometrics',
      persons: 4,
      weekdays: [7],
      timeFrom: '23:00',
      timeTo: '05:00',
    },
    'in a single quarter of an hour': {
      serviceId: 'ind-biometrics',
      dateFrom: getRelativeDay(3),
      dateTo: getRelativeDay(3),
      timeFrom: '08:00',
      timeTo: '08:15',
    },
  };

  for (const [name, monitor] of Object.entries(MONITORS)) {
    test(name, async ({ request, stack }) => {
      stack.sites.seed();
      await registerMonitor(request, monitor);
      await expectAlertAtEachClick(request, stack);
    });
  }

  test('at Rotterdam, where earlier slots would hide it', async ({ request, stack }) => {
    stack.sites.seed();
    const range = { dateFrom: getRelativeDay(100), dateTo: getRelativeDay(120) };
    await registerMonitor(request, { serviceId: 'rotterdam-naturalisation', ...range });
    await expectAlertAtEachClick(request, stack);
  });
});

test.describe('with addresses in the environment', () => {
  test.use({ serverEnv: { IND_URL: 'somewhere else', PUSH_RELAY_URL: 'somewhere else' } });

  test('the server still gets the stand-ins', async ({ request, stack }) => {
    await registerMonitor(request, { serviceId: 'ind-biometrics' });
    await expectAlertAtEachClick(request, stack);
  });
});

test('a slot that no site could have is refused in plain words', async ({ request, stack }) => {
  const place = { serviceId: 'ind-biometrics', locationId: 'ind-amsterdam' };
  const MISTAKES = [
    [{ serviceId: 'haircut' }, 'Choose a service from the catalogue.'],
    [{ locationId: 'den-haag-spui' }, 'Choose a place of this service.'],
    [{ day: '2099-02-30' }, 'Choose a day and a time.'],
    [{ time: '24:00' }, 'Choose a day and a time.'],
    [{ day: getRelativeDay(-1) }, 'Choose a time in the future.'],
    [{ persons: 7 }, 'Choose a party size of at most 6.'],
  ];
  for (const [mistake, message] of MISTAKES) {
    const data = { ...place, day: getRelativeDay(5), time: '09:00', ...mistake };
    const response = await request.post('/dev/api/slots', { data });
    expect([response.status(), await response.json()]).toEqual([400, { message }]);
  }
  expect(stack.sites.list(place)).toEqual([]);
});

test('another web site cannot use the dev routes', async ({ request }) => {
  const statusWith = async (headers) =>
    (await request.post('/dev/api/checks', { headers })).status();

  expect(await statusWith({})).toBe(200);
  expect(await statusWith({ Origin: 'https://other.example' })).toBe(403);
  expect(await statusWith({ 'Sec-Fetch-Site': 'cross-site' })).toBe(403);
  expect(await statusWith({ Host: 'other.example' })).toBe(403);
});

test('only a booking address from the catalogue leads anywhere', async ({ request, stack }) => {
  const visit = (url) => request.get('/dev/api/booking-page', { params: { url }, maxRedirects: 0 });

  const known = await visit(findService('ind-biometrics').bookingUrl);
  expect(new URL(known.headers().location).origin).toBe(stack.sites.env.IND_URL);
  expect((await visit('https://other.example/')).status()).toBe(404);
});
