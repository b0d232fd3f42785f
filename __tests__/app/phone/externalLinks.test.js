import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { findService } from '../../../domain/catalogue';
import platform from '../../../phonePlatform';
import { buildMonitor } from '../fixtures/apiData';
import { fakePhone } from '../support/fakePhone';
import { expectNoText, expectText, pressControl, runAction } from '../support/interactions';
import { renderApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const { bookingUrl } = findService('ind-biometrics');

const renderOnPhone = (beforeLaunch) =>
  renderApp({ monitors: [buildMonitor()], appProps: { platform }, beforeLaunch });

const denyNotifications = ({ pushControls }) => pushControls.deny();

describe(`on ${Platform.OS}`, () => {
  it('opens the system settings from the notification banner', async () => {
    await renderOnPhone(denyNotifications);
    await pressControl('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the notification banner when the app returns with permission', async () => {
    const { pushControls } = await renderOnPhone(denyNotifications);
    expectText('Notifications are off');
    pushControls.allow();
    await runAction(() => fakePhone.setAppState('active'));
    expectNoText('Notifications are off');
  });

  it('opens the booking site in the in-app browser', async () => {
    await renderOnPhone();
    await pressControl(/Biometrics/);
    await pressControl('Open booking site');
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(bookingUrl);
  });

  it('opens the booking site in the system browser', async () => {
    await renderOnPhone();
    await pressControl(/Biometrics/);
    await pressControl('Open in system browser');
    expect(Linking.openURL).toHaveBeenCalledWith(bookingUrl);
  });

  it("opens the subscription page of the platform's store", async () => {
    await renderOnPhone();
    await pressControl('Settings');
    await pressControl('Manage subscription');
    const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });
});
