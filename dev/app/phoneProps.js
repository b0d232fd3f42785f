import AsyncStorage from '@react-native-async-storage/async-storage';
import platform from '../../phonePlatform.js';
import { createMemory } from '../standIns/memory.js';
import { PHONE_KEY, createPhone } from '../standIns/phone.js';

/** What App gets on a real phone: its own pickers and browser, and stand-ins for push and billing. */
export async function phoneProps() {
  const origin = process.env.EXPO_PUBLIC_DEV_ORIGIN;
  const memory = createMemory(await AsyncStorage.getItem(PHONE_KEY), (json) =>
    AsyncStorage.setItem(PHONE_KEY, json),
  );
  return { ...createPhone({ origin, memory }).appProps, platform };
}
