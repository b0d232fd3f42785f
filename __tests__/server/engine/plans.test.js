import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const LAST_MONTH = { dateFrom: '2038-02-01', dateTo: '2038-02-28' };
const RUNNING = { active: true, status: 'searching', pausedReason: null };
const PAUSED = { active: false, status: 'paused', pausedReason: null };
const PRO_ENDED = { ...PAUSED, pausedReason: 'pro_ended' };
const PLAN_LIMIT = { status: 403, body: { code: 'plan_limit' } };

async function lapsedPhone() {
  const phone = await world.phone({ plan: 'pro' });
  const [oldest, second] = [await phone.save(), await phone.save()];
  await phone.report({ plan: 'free' });
  return { phone, oldest, lapsed: await phone.see(second) };
}

describe('Free', () => {
  test('runs one monitor, which can still be edited', async () => {
    const { phone, monitor } = await world.watcher();
    expect(await phone.trySave()).toMatchObject(PLAN_LIMIT);
    await phone.edit(monitor, { dateTo: '2038-04-30' });
    expect((await phone.sync()).monitors).toMatchObject([{ dateTo: '2038-04-30' }]);
  });

  test.each([
    ['paused', { active: false }],
    ['expired', LAST_MONTH],
  ])('does not count one that is %s, until it would run again', async (status, settings) => {
    const { phone, monitor } = await world.watcher(settings);
    await phone.save();
    expect(await phone.trySave({ id: monitor.id })).toMatchObject(PLAN_LIMIT);
    expect(await phone.see(monitor)).toMatchObject({ status });
  });
});

test('expired outranks paused, and begins at Dutch midnight', async () => {
  const { phone, monitor } = await world.watcher({ active: false });
  await world.setClock('2038-03-31T23:59:00+02:00');
  expect(await phone.see(monitor)).toMatchObject({ status: 'paused' });
  await world.setClock('2038-04-01T00:00:01+02:00');
  expect(await phone.see(monitor)).toMatchObject({ status: 'expired' });
});

describe('a lapse', () => {
  test('keeps the oldest running monitor, and pauses the others until Pro returns', async () => {
    const phone = await world.phone({ plan: 'pro' });
    for (const settings of [LAST_MONTH, { active: false }, {}, {}]) await phone.save(settings);

    await phone.report({ plan: 'free' });
    expect(await phone.sync()).toMatchObject({
      plan: 'free',
      monitors: [{ status: 'expired' }, PAUSED, RUNNING, PRO_ENDED],
    });

    await phone.report({ plan: 'pro' });
    expect(await phone.sync()).toMatchObject({
      intervalSeconds: 60,
      monitors: [{ status: 'expired' }, PAUSED, RUNNING, RUNNING],
    });
  });

  test.each([
    [false, '2038-03-02T12:00:00Z'],
    [true, '2038-04-06T12:00:00Z'],
  ])('with planRenews %s comes at %s, with the app closed', async (planRenews, end) => {
    const planExpiresAt = '2038-03-02T12:00:00Z';
    const phone = await world.phone({ plan: 'pro', planExpiresAt, planRenews });
    await phone.save({ dateTo: '2038-12-31' });
    await phone.save({ dateTo: '2038-12-31' });

    await world.setClock(end);
    await world.tick({ minutes: -1 });
    expect(await world.count('monitors WHERE active')).toBe(2);
    await world.tick({ minutes: 1 });
    expect(await world.count('monitors WHERE active')).toBe(1);
  });

  test('shows in the very next answer', async () => {
    const phone = await world.phone({ plan: 'pro', planExpiresAt: '2038-03-01T10:00:00Z' });
    await world.passTime({ hours: 1 });
    expect(await phone.sync()).toMatchObject({ plan: 'free', intervalSeconds: 900 });
  });
});

describe('a monitor that a lapse has paused', () => {
  test.each([true, false])('takes an edit sent with active %s, and stays so', async (active) => {
    const { phone, lapsed } = await lapsedPhone();
    const dateTo = '2038-04-30';
    expect(await phone.edit(lapsed, { active, dateTo })).toMatchObject({ ...PRO_ENDED, dateTo });
  });

  test('stays so when it is sent back as it is', async () => {
    const { phone, lapsed } = await lapsedPhone();
    expect(await phone.save(lapsed)).toMatchObject(PRO_ENDED);
  });

  test('stays paused when its last save before the lapse is retried', async () => {
    const { phone, lapsed } = await lapsedPhone();
    expect(await phone.save({ ...lapsed, active: true })).toMatchObject(PRO_ENDED);
  });

  test('resumes only when the plan has room', async () => {
    const { phone, oldest, lapsed } = await lapsedPhone();
    expect(await phone.trySave({ id: lapsed.id })).toMatchObject(PLAN_LIMIT);
    await phone.edit(oldest, { active: false });
    expect(await phone.edit(lapsed, { active: true })).toMatchObject(RUNNING);
  });

  test('does not resume with Pro once the user has stopped it', async () => {
    const { phone, lapsed } = await lapsedPhone();
    await phone.edit(lapsed, { active: false });
    await phone.report({ plan: 'pro' });
    expect(await phone.see(lapsed)).toMatchObject(PAUSED);
  });
});
