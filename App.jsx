/** Providers and start-up. Whatever differs between builds comes in as props. */
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import { FONTS } from './constants/type';
import useBackgroundSync from './hooks/useBackgroundSync';
import usePreferences from './hooks/usePreferences';
import { WordingContext } from './hooks/useSentences';
import { ServicesContext } from './hooks/useServices';
import { ReducedMotionContext } from './hooks/useTheme';
import Navigator from './navigation/Navigator';
import createStore from './redux/createStore';
import createSyncer from './redux/sync/createSyncer';
import createApi from './services/api/createApi';

SplashScreen.preventAutoHideAsync();

function start({ apiUrl, push, billing, platform }) {
  const { store, persistor } = createStore({ apiFor: createApi(apiUrl), push });
  return { store, persistor, services: { push, billing, platform, syncer: createSyncer(store) } };
}

function Preferences({ children }) {
  const { wording, reducesMotion } = usePreferences();
  return (
    <WordingContext value={wording}>
      <ReducedMotionContext value={reducesMotion}>{children}</ReducedMotionContext>
    </WordingContext>
  );
}

function Shell() {
  useBackgroundSync();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>
          <Navigator />
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * @param {object} props read once, at start-up
 * @param {string} props.apiUrl
 * @param {import('./services/push').PushChannel} [props.push]
 * @param {import('./services/billing').Billing} [props.billing]
 * @param {import('./services/platform').Platform} props.platform
 */
export default function App(props) {
  const [{ store, persistor, services }] = useState(() => start(props));
  const [hasFonts, fontError] = useFonts({ ...FONTS, ...Ionicons.font });

  // Without its fonts the app still works, in the system's typeface.
  if (!hasFonts && !fontError) return null;

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <ServicesContext value={services}>
          <Preferences>
            <Shell />
          </Preferences>
        </ServicesContext>
      </PersistGate>
    </Provider>
  );
}
