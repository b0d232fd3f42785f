/** The operating system's state, and mocks of the native modules that report it to the app. */
import { AppState, BackHandler } from 'react-native';
import { createEmitter } from '../../../dev/standIns/emitter';

const appStateEvents = createEmitter();
const backButtonEvents = createEmitter();
const networkEvents = createEmitter();
const linkEvents = createEmitter();

const createAddEventListener = (emitter) => (eventName, handler) => ({
  remove: emitter.on(handler),
});

export const fakePhone = {
  languageTag: null,
  timeZone: null,
  launchUrl: null,
  setAppState: appStateEvents.emit,
  setConnected: (isConnected) => networkEvents.emit({ isConnected }),
  openLink: (url) => linkEvents.emit({ url }),
  pressBackButton: backButtonEvents.emit,
};

export function resetFakePhone() {
  Object.assign(fakePhone, { languageTag: 'en-GB', timeZone: 'Europe/Amsterdam', launchUrl: null });
  AppState.addEventListener = createAddEventListener(appStateEvents);
  BackHandler.addEventListener = createAddEventListener(backButtonEvents);
}

/** The native module behind Android's date and time dialogs. */
export const androidDialogMock = { open: jest.fn(), dismiss: jest.fn() };

export const netInfoMock = { configure() {}, addEventListener: networkEvents.on };

export const localizationMock = {
  getLocales: () => [{ languageTag: fakePhone.languageTag }],
  useLocales: () => [{ languageTag: fakePhone.languageTag }],
  useCalendars: () => [{ timeZone: fakePhone.timeZone }],
};

export const linkingMock = {
  getLinkingURL: () => fakePhone.launchUrl,
  clearInitialURL() {
    fakePhone.launchUrl = null;
  },
  addEventListener: createAddEventListener(linkEvents),
};
