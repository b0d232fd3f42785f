/** How this person wants the app to speak and move, following the phone as its settings change. */
import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { DUTCH_ZONE } from '../domain/days';
import { createWording } from '../domain/wording';
import { selectLocale } from '../redux/selectors';

export default function usePreferences() {
  const phoneLocales = useLocales();
  const [{ timeZone }] = useCalendars();
  const locale = useSelector((state) => selectLocale(state, phoneLocales));
  const wording = useMemo(() => createWording(locale, timeZone !== DUTCH_ZONE), [locale, timeZone]);

  const [reducesMotion, setReducesMotion] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReducesMotion);
    return () => changes.remove();
  }, []);

  return { wording, reducesMotion };
}
