import { buildAlertPayload, buildMatch, buildMonitor } from '../../app/fixtures/apiData.js';
import { createMonitor, getRow, restartApp } from '../support/journeys.js';
import { SAMPLE_MONITORS } from './support/sampleMonitors.js';
import { describeEachLocale, test } from './support/screenTest.js';

const { degraded, found, nearest } = SAMPLE_MONITORS;

describeEachLocale(() => {
  test('the empty list', async ({ checkState, showMonitors }) => {
    await showMonitors([]);
    await checkState('monitors-empty', 'monitors.emptyTitle');
  });

  test('a card in each state', async ({ checkState, showMonitors }) => {
    await showMonitors(Object.values(SAMPLE_MONITORS), { plan: 'pro' });
    await checkState('monitors-cards', 'monitor.standing.found');
  });

  test('unsynced cards while offline', async ({
    app,
    checkState,
    panel,
    pressByKey,
    showMonitors,
    wording,
  }) => {
    await showMonitors([nearest]);
    await panel.setConnection('Offline');
    await getRow(app, wording.say.service(nearest.serviceId)).click();
    await pressByKey('detail.actions.pause');
    await checkState('detail-offline', 'monitor.notes.unsynced');
    await pressByKey('common.back');
    await createMonitor(app, { serviceId: 'ind-biometrics' }, wording.locale);
    await checkState('monitors-offline', 'monitor.standing.notWatching');
  });

  test('the notification banners', async ({ checkState, panel, phone, showMonitors }) => {
    await showMonitors([nearest]);
    await panel.setNotifications('Denied');
    await checkState('monitors-notifications-denied', 'notifications.denied.title');

    await phone.evaluate(({ appProps, revisitApp }) => {
      appProps.push.getToken = () => Promise.reject(new Error('getToken failed'));
      return revisitApp();
    });
    await checkState('monitors-notifications-failing', 'notifications.failing.title');
  });

  test('the storage banner', async ({ checkState, page, panel, showMonitors }) => {
    await showMonitors([nearest]);
    await panel.setApp('Closed');
    await page.evaluate(() => localStorage.setItem('plekje:monitors', 'invalid JSON'));
    await panel.setApp('Open');
    await checkState('monitors-storage-unreadable', 'monitors.unreadable.title');
  });

  test('the toast of an alert', async ({ checkState, phone, showMonitors }) => {
    await showMonitors([found]);
    const payload = buildAlertPayload(found, found.matches[0]);
    await checkState('monitors-alert-toast', 'push.slot.title', {
      sentenceValues: { service: payload.service, count: found.persons },
      beforeEachVariant: () => phone.evaluate(({ push }, data) => push.receive(data), payload),
    });
  });

  test.describe('with error responses', () => {
    test.use({ expectedErrors: /status of (403|503)/ });

    test('a refused save', async ({ app, checkState, page, showMonitors, wording }) => {
      await showMonitors([]);
      await page.route('**/api/monitors/*', (route) =>
        route.fulfill({ status: 403, json: { code: 'plan_limit' } }),
      );
      await createMonitor(app, { serviceId: 'ind-biometrics' }, wording.locale);
      await checkState('monitors-refused', 'common.tryAgain');
    });

    test('the server error banner', async ({ checkState, page, panel, showMonitors }) => {
      await showMonitors([degraded]);
      await page.route('**/api/monitors', (route) => route.fulfill({ status: 503 }));
      await restartApp(panel);
      await checkState('monitors-server-error', 'monitors.serverTrouble.title');
    });
  });

  test.describe('with a render error', () => {
    test.use({ expectedErrors: /TypeError/ });

    test('the error boundary', async ({ checkState, showMonitors }) => {
      await showMonitors([buildMonitor({ matches: [buildMatch({ locationId: 'unknown' })] })]);
      await checkState('error-boundary', 'common.crash.title');
    });
  });
});
