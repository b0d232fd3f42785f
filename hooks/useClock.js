/** The server's time and the Dutch day. They tick, so that ages and expiry move on while offline. */
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { dutchToday } from '../domain/days';
import { selectClockOffset } from '../redux/selectors';

const TICK_MS = 5_000;

export default function useClock() {
  const offset = useSelector(selectClockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setPhoneNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);

  const now = phoneNow + offset;
  return useMemo(() => ({ now, today: dutchToday(now) }), [now]);
}
