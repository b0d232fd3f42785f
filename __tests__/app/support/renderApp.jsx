/** Renders the whole app with the push and billing stand-ins, a mock platform and a fake server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import App from '../../../App';
import { createBillingStandIn } from '../../../dev/standIns/billing';
import { createPushStandIn } from '../../../dev/standIns/push';
import { fakePhone } from './fakePhone';
import { API_URL } from './fakeServer';
import { flushUpdates, runAction } from './interactions';
import { startSyncedStore } from './startStore';

const createMockPlatform = () => ({
  Picker: (props) => <View testID="picker" {...props} />,
  openInAppBrowser: jest.fn(async () => {}),
  openSystemBrowser: jest.fn(async () => {}),
  openSettings: jest.fn(async () => {}),
  openSubscriptions: jest.fn(async () => {}),
});

/**
 * @param {object} [options]
 * @param {object[]} [options.monitors] already in storage and on the server
 * @param {boolean} [options.isPro]
 * @param {boolean} [options.isFreshInstall] starts with empty storage and no permission
 * @param {(context: object) => void} [options.beforeLaunch] receives the returned context
 * @param {object} [options.appProps] overrides the props of `App`
 */
export async function renderApp({ monitors, isPro, isFreshInstall, beforeLaunch, appProps } = {}) {
  const { store, server } = await startSyncedStore(monitors);
  await store.flushStorage();

  const { channel: push, controls: pushControls } = createPushStandIn();
  const { billing, controls: billingControls } = createBillingStandIn();
  const platform = createMockPlatform();
  if (isFreshInstall) await AsyncStorage.clear();
  else pushControls.allow();
  if (isPro) await billing.subscribe();

  const setOnline = (isOnline) =>
    runAction(() => {
      server.isReachable = isOnline;
      fakePhone.setConnected(isOnline);
    });

  const context = { server, push, pushControls, billing, billingControls, platform, setOnline };
  beforeLaunch?.(context);
  render(<App apiUrl={API_URL} push={push} billing={billing} platform={platform} {...appProps} />);
  await flushUpdates();
  return context;
}
