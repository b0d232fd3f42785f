import { buildAlertPayload } from '../../app/fixtures/apiData.js';
import { expect } from '../support/fixtures.js';
import { getControl, getRow } from '../support/journeys.js';
import { LONGEST_NAME_MONITOR, SAMPLE_MONITORS } from './support/sampleMonitors.js';
import { describeEachLocale, test } from './support/screenTest.js';

const { found } = SAMPLE_MONITORS;

const SENTENCE_KEYS_BY_SAMPLE = {
  nearest: 'detail.lookYourself',
  hiddenDates: 'monitor.notes.hiddenDates',
  degraded: 'monitor.notes.degraded',
  proEnded: 'detail.actions.resume',
  expired: 'detail.actions.extend',
};

const tapAlert = (phone, monitor, match) =>
  phone.evaluate(({ push }, payload) => push.tap(payload), buildAlertPayload(monitor, match));

describeEachLocale(() => {
  for (const [sampleName, sentenceKey] of Object.entries(SENTENCE_KEYS_BY_SAMPLE)) {
    test(`the ${sampleName} monitor`, async ({ app, checkState, showMonitors, wording }) => {
      const monitor = SAMPLE_MONITORS[sampleName];
      await showMonitors([monitor]);
      await getRow(app, wording.say.service(monitor.serviceId)).click();
      await checkState(`detail-${sampleName}`, sentenceKey);
    });
  }

  test('a tapped alert', async ({ checkState, phone, showMonitors }) => {
    await showMonitors([found]);
    await tapAlert(phone, found, found.matches.at(0));
    await checkState('detail-alert-open', 'detail.fromAlert');
    await tapAlert(phone, found, found.matches.at(-1));
    await checkState('detail-alert-gone', 'detail.fromAlert');
    await tapAlert(phone, SAMPLE_MONITORS.paused, found.matches.at(0));
    await checkState('detail-alert-deleted', 'detail.missing.title');
  });

  test('the booking prompt and sheets', async ({
    checkState,
    panel,
    phone,
    pressByKey,
    showMonitors,
  }) => {
    await showMonitors([found], { plan: 'pro' });
    await tapAlert(phone, found, found.matches.at(0));
    await pressByKey('detail.openSite');
    await panel.answer('Done');
    await checkState('detail-booked-prompt', 'booked.question');
    await pressByKey('booked.yes');
    await checkState('detail-booked-sheet', 'booked.title');
    await pressByKey('booked.stop');
    await checkState('detail-subscription-sheet', 'booked.proTitle');
  });

  test('the delete sheet', async ({ checkState, phone, pressByKey, showMonitors }) => {
    await showMonitors([found]);
    await tapAlert(phone, found, found.matches.at(0));
    await pressByKey('detail.actions.delete');
    await checkState('detail-delete-sheet', 'detail.delete.title');
  });

  test.describe('in another time zone', () => {
    test.use({ timezoneId: 'Australia/Sydney' });

    test('the booking button needs no scrolling', async ({
      app,
      checkState,
      phone,
      showMonitors,
      wording,
    }) => {
      await showMonitors([LONGEST_NAME_MONITOR]);
      await tapAlert(phone, LONGEST_NAME_MONITOR, LONGEST_NAME_MONITOR.matches.at(0));
      await checkState('detail-alert-abroad', 'detail.fromAlert');
      const bookingButton = getControl(app, 'button', wording.t('detail.openSite'));
      await expect(bookingButton).toBeInViewport({ ratio: 1 });
    });
  });
});
