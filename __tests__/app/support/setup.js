/**
 * Mocks the native modules. Each test starts with empty storage and fake timers, and fails if it
 * logs an error or a warning.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';
import { START_TIME_MS } from '../fixtures/apiData';
import { resetFakePhone } from './fakePhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakePhone').netInfoMock);
jest.mock('expo-localization', () => require('./fakePhone').localizationMock);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./fakePhone').linkingMock,
}));
// `Linking.parse` reads `executionEnvironment`, which jest-expo leaves undefined.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const getEnforcing = (name) =>
    /^RNC\w+Picker$/.test(name)
      ? require('./fakePhone').androidDialogMock
      : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node implements all of `Intl`. Removing what Hermes lacks makes its use fail here too.
const HERMES_INTL_APIS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_APIS.includes(name)) delete Intl[name];
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME_MS });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  resetFakePhone();
  await AsyncStorage.clear();
});

afterEach(() => {
  const consoleCalls = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  jest.clearAllTimers();
  jest.clearAllMocks();
  expect(consoleCalls).toEqual([]);
});
