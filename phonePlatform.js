/** The phone's own pickers, browsers and settings pages, for an entry point to hand to `App`. */
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import AndroidPicker from './components/pickers/AndroidPicker';
import IosPicker from './components/pickers/IosPicker';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

/** @type {import('./services/platform').Platform} */
export default {
  Picker: Platform.select({ ios: IosPicker, android: AndroidPicker }),
  openInAppBrowser: (url) => WebBrowser.openBrowserAsync(url),
  openSystemBrowser: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  openSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_URL),
};
