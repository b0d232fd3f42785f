import { getControl, getRow, setPickerValue } from '../support/journeys.js';
import { SAMPLE_MONITORS } from './support/sampleMonitors.js';
import { describeEachLocale, test } from './support/screenTest.js';

describeEachLocale(() => {
  test('steps 1 and 2', async ({ app, checkState, pressByKey, showMonitors }) => {
    await showMonitors([]);
    await pressByKey('monitors.add');
    await checkState('form-1-authority', 'form.questions.authority');
    await getRow(app, 'Utrecht').click();
    await checkState('form-2-service', 'form.questions.service');
    await app.getByRole('searchbox').fill('zzz');
    await checkState('form-2-no-results', 'form.noServices');
  });

  test('steps 3 and 4', async ({ app, checkState, pressByKey, showMonitors, wording }) => {
    await showMonitors([SAMPLE_MONITORS.paused]);
    await pressByKey('monitors.add');
    await getRow(app, 'IND').click();
    await getRow(app, wording.say.service('ind-biometrics')).click();
    await pressByKey('form.next');
    await checkState('form-3-no-location', 'invalid.noLocation');
    await getRow(app, 'IND Amsterdam', 'checkbox').check();
    await checkState('form-3-locations', 'form.questions.locations');
    await pressByKey('form.next');
    await getControl(app, 'radio', wording.t('form.windows.outsideWork')).check();
    await checkState('form-4-when', 'form.questions.when');
  });

  test('editing with errors', async ({ app, checkState, pressByKey, showMonitors, wording }) => {
    const { t, say, locale } = wording;
    const monitor = { ...SAMPLE_MONITORS.hiddenDates, timeFrom: '08:00', timeTo: '12:00' };
    await showMonitors([monitor]);
    await getRow(app, say.service(monitor.serviceId)).click();
    await pressByKey('detail.actions.edit');
    await setPickerValue(app, t('form.dateFrom'), '2027-05-01', locale);
    await setPickerValue(app, t('form.timeTo'), '08:00', locale);
    await checkState('form-4-errors', 'invalid.emptyWindow');
    await pressByKey('common.close');
    await checkState('form-discard-sheet', 'form.discard.title');
  });
});
