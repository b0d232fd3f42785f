/** The stack of screens. Onboarding stands alone until it is done. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DARK, LIGHT } from '../constants/colors';
import useTheme from '../hooks/useTheme';
import { selectIsOnboarded } from '../redux/selectors';
import MonitorDetail from '../screens/MonitorDetail';
import MonitorForm from '../screens/MonitorForm';
import Monitors from '../screens/Monitors';
import Onboarding from '../screens/Onboarding';
import Paywall from '../screens/Paywall';
import Settings from '../screens/Settings';
import useAlertRouting from './useAlertRouting';

const Stack = createNativeStackNavigator();

const onPage = (theme, { page }) => ({ ...theme, colors: { ...theme.colors, background: page } });
const LIGHT_THEME = onPage(DefaultTheme, LIGHT);
const DARK_THEME = onPage(DarkTheme, DARK);

// Not a native modal: on iOS one would cover the toasts.
const RISING = { animation: 'slide_from_bottom' };

export default function Navigator() {
  const { isDark } = useTheme();
  const isOnboarded = useSelector(selectIsOnboarded);
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useAlertRouting(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Monitors" component={Monitors} />
            <Stack.Screen name="MonitorDetail" component={MonitorDetail} />
            <Stack.Screen name="MonitorForm" component={MonitorForm} />
            <Stack.Screen name="Paywall" component={Paywall} options={RISING} />
            <Stack.Screen name="Settings" component={Settings} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
