import { fireEvent, screen } from '@testing-library/react-native';
import { findService } from '../../../domain/catalogue';
import { DEFAULT_SETTINGS } from '../fixtures/apiData';
import {
  advanceTime,
  doublePressButton,
  expectNoText,
  expectText,
  getControl,
  pickValue,
  pressControl,
  runAction,
} from '../support/interactions';
import { openEditForm } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

const SEARCH_DEBOUNCE_MS = 150;

const getSavedBodies = (server) => server.getRequests('PUT /monitors').map(({ body }) => body);

async function openServiceStep(authority) {
  const context = await renderApp();
  await pressControl('New monitor');
  await pressControl(authority);
  return context;
}

async function openLocationsStep() {
  const context = await openServiceStep(/^IND/);
  await pressControl(/^Biometrics/);
  return context;
}

async function openLastStep() {
  const context = await openLocationsStep();
  await pressControl('IND Amsterdam', 'checkbox');
  await pressControl('Next');
  return context;
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search services'), query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

describe('the service search', () => {
  beforeEach(() => openServiceStep(/^Den Haag/));

  it('filters the list', async () => {
    await typeQuery(' RIJBEWIJS');
    expectText('Driving licence');
    expectNoText('Passport (adult)');
  });

  it('shows an empty state without results', async () => {
    await typeQuery('zzz');
    expectText('No service found');
  });

  it('restores the list when cleared', async () => {
    await typeQuery('zzz');
    await pressControl('Clear search');
    expectText('Passport (adult)');
  });
});

describe('the locations step', () => {
  it('requires a location', async () => {
    await openLocationsStep();
    await pressControl('Next');
    expectText('Choose at least one location.');
  });

  it('selects every location with "All locations"', async () => {
    const { server } = await openLocationsStep();
    await pressControl('All locations', 'checkbox');
    await pressControl('Next');
    await pressControl('Save');
    const { locationIds } = findService('ind-biometrics');
    expect(getSavedBodies(server)).toMatchObject([{ locationIds }]);
  });
});

describe('the last step', () => {
  it('saves the default settings', async () => {
    const { server } = await openLastStep();
    await pressControl('Save');
    expect(getSavedBodies(server)).toMatchObject([{ ...DEFAULT_SETTINGS, active: true }]);
  });

  it('treats a double tap on Save as one tap', async () => {
    const { server } = await openLastStep();
    await doublePressButton('Save');
    expect(getSavedBodies(server)).toHaveLength(1);
    expectText('Monitors');
  });

  it('shows "Not watching yet" until the server confirms the monitor', async () => {
    const { server } = await openLastStep();
    const releaseResponse = server.deferNextResponse('PUT /monitors');
    await pressControl('Save');
    expectText('Not watching yet');
    await runAction(releaseResponse);
    expectText('Searching');
  });

  it.each([
    ['3 months', 'radio', { dateTo: '2027-06-01' }],
    ['Friday', 'checkbox', { weekdays: [5] }],
    ['Outside working hours', 'radio', { timeFrom: '17:00', timeTo: '09:00' }],
    ['More people', 'button', { persons: 2 }],
  ])('saves the "%s" %s as %j', async (name, role, expected) => {
    const { getServerCopy } = await openEditForm();
    await pressControl(name, role);
    await pressControl('Save');
    expect(getServerCopy()).toMatchObject(expected);
  });

  it("limits the party size to the service's maximum", async () => {
    await openEditForm({ persons: 6 });
    expect(getControl('More people')).toBeDisabled();
  });

  it.each([
    ['First day', '2027-05-01', 'The last day cannot be before the first day.'],
    ['Last day', '2029-03-02', 'Choose a range of two years or less.'],
    ['Last day', '2027-03-04', 'None of your dates falls on these days.'],
    ['End time', '08:00', 'The start time and end time cannot be the same.'],
    ['Start time', '08:10', /in steps of 15 minutes/],
  ])('rejects %s = %s', async (label, value, expectedError) => {
    const { server } = await openEditForm({ weekdays: [5], timeFrom: '08:00', timeTo: '12:00' });
    await pickValue(label, value);
    await pressControl('Save');
    expectText(expectedError);
    expect(getSavedBodies(server)).toEqual([]);
  });
});

describe('the last step for Rotterdam', () => {
  beforeEach(async () => {
    await openServiceStep(/^Rotterdam/);
    await pressControl(/^Naturalisation/);
    await pressControl('Next');
  });

  it('warns that only the earliest slot is visible', () => {
    expectText('Rotterdam shows only its earliest time');
  });

  it('has no party size field', () => {
    expectNoText('People');
  });
});

describe('navigation', () => {
  beforeEach(openLastStep);

  it('keeps the draft when stepping back and forward', async () => {
    await pressControl('2 weeks', 'radio');
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Next');
    expect(getControl('IND Amsterdam', 'checkbox')).toBeChecked();
    await pressControl('Next');
    expect(getControl('2 weeks', 'radio')).toBeChecked();
  });

  it('stays in the form when discarding is cancelled', async () => {
    await pressControl('Close');
    await pressControl('Cancel');
    expectText('When can you go?');
  });

  it('closes without saving when discarding is confirmed', async () => {
    await pressControl('Close');
    await pressControl('Discard');
    expectText('No monitors yet');
  });
});

describe('editing', () => {
  it.each([
    ['an unchanged dateFrom in the past', { dateFrom: '2027-02-01' }],
    ['a paused monitor paused', { active: false }],
  ])('keeps %s', async (_, overrides) => {
    const { getServerCopy } = await openEditForm(overrides);
    await pickValue('Last day', '2027-05-01');
    await pressControl('Save');
    expect(getServerCopy()).toMatchObject({ ...overrides, dateTo: '2027-05-01' });
  });

  // The server treats a save without changes as a manual pause, which Pro would not resume.
  it('sends no request when nothing changed', async () => {
    const { server } = await openEditForm({ active: false, pausedReason: 'pro_ended' });
    await pressControl('Save');
    expectText('Paused — Pro ended');
    expect(getSavedBodies(server)).toEqual([]);
  });

  it('returns to the locations step when a new service has cleared the locations', async () => {
    await openEditForm();
    for (const name of [/^Biometrics/, /^Den Haag/, /^ID card/, 'Back', 'Back', 'Back', 'Save']) {
      await pressControl(name);
    }
    expectText('Choose at least one location.');
  });
});
