import { screen } from '@testing-library/react-native';
import { findService } from '../../../domain/catalogue';
import { EXPIRED_RANGE, buildMatch } from '../fixtures/apiData';
import { expectNoText, expectText, pressControl } from '../support/interactions';
import { openDetail } from '../support/openDetail';

const { bookingUrl } = findService('ind-biometrics');

describe('matches', () => {
  const goneMatch = buildMatch({ slotStart: '2027-03-09T14:00:00+01:00', open: false });

  it('start with the earliest open slot and the options to select on the site', async () => {
    await openDetail({ persons: 4, matches: [buildMatch(), goneMatch] });
    expect(screen.getByLabelText('Earliest slot')).toHaveTextContent(
      /Open.*Mon 15 Mar 2027.*08:30.*Biometrie.*IND Amsterdam.*4 people/,
    );
  });

  it('are marked when they are gone', async () => {
    await openDetail({ matches: [goneMatch] });
    expectText('Gone');
  });

  it('each link to the booking site', async () => {
    const { platform } = await openDetail({ matches: [buildMatch(), goneMatch] });
    await pressControl('Open booking site: Tue 9 Mar 2027 at 14:00, IND Amsterdam');
    expect(platform.openInAppBrowser).toHaveBeenCalledWith(bookingUrl);
  });

  it('are unconfirmed while the monitor is paused', async () => {
    await openDetail({ active: false, matches: [buildMatch()] });
    expectText('Not confirmed');
    expectNoText('Open');
  });
});

it('shows an error instead of the booking prompt when the browser fails to open', async () => {
  const { platform } = await openDetail();
  platform.openInAppBrowser.mockRejectedValue(new Error('No browser is installed'));
  await pressControl('Open booking site');
  expectText(/could not be opened/);
  expectNoText('Did you get an appointment?');
});

describe('the nearest date outside the range', () => {
  it('links to the booking site', async () => {
    const { platform } = await openDetail({ nearestOutsideDate: '2027-04-14' });
    await pressControl('Book 14 Apr');
    expect(platform.openInAppBrowser).toHaveBeenCalledWith(bookingUrl);
  });

  it('can be included in the range', async () => {
    const { getServerCopy } = await openDetail({ nearestOutsideDate: '2027-04-14' });
    await pressControl('Widen to 14 Apr');
    expect(getServerCopy().dateTo).toBe('2027-04-14');
  });
});

it('extends an expired monitor', async () => {
  await openDetail(EXPIRED_RANGE);
  await pressControl('Extend');
  await pressControl('2 weeks', 'radio');
  await pressControl('Save');
  expectText('Searching');
});

describe('Delete', () => {
  it('keeps the monitor when cancelled', async () => {
    const { getServerCopy } = await openDetail();
    await pressControl('Delete');
    await pressControl('Cancel');
    expect(getServerCopy()).toBeDefined();
  });

  it('removes the monitor when confirmed', async () => {
    const { getServerCopy } = await openDetail();
    await pressControl('Delete');
    await pressControl('Delete monitor');
    expect(getServerCopy()).toBeUndefined();
    expectText('No monitors yet');
  });
});
