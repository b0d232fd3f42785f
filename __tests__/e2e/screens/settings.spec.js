import { restartApp } from '../support/journeys.js';
import { describeEachLocale, test } from './support/screenTest.js';

// The server responds 400 to a test alert for a device without a push token.
test.use({ expectedErrors: /status of 400.*test-alerts/ });

describeEachLocale(() => {
  test('on Pro', async ({ checkState, pressByKey, showMonitors }) => {
    await showMonitors([], { plan: 'pro' });
    await pressByKey('settings.title');
    await checkState('settings-pro', 'settings.about');
    await pressByKey('settings.deleteAll');
    await checkState('settings-delete-sheet', 'settings.delete.title');
    await pressByKey('common.cancel');
    await pressByKey('settings.test.send');
    await checkState('settings-test-sent', 'settings.test.sent');
  });

  test('without notifications', async ({ checkState, panel, phone, pressByKey, showMonitors }) => {
    await showMonitors([]);
    await panel.setNotifications('Denied');
    await pressByKey('settings.title');
    await pressByKey('settings.test.send');
    await checkState('settings-notifications-denied', 'settings.test.noToken');

    await phone.evaluate(({ appProps }) => delete appProps.push);
    await restartApp(panel);
    await checkState('monitors-no-push', 'notifications.unavailable.title');
    await pressByKey('settings.title');
    await checkState('settings-no-push', 'settings.about');
  });
});
