/**
 * Holds back what the Free plan has no room for. The Paywall opens instead, and once the person is
 * back with room made, by Pro or by a pause, what they were doing goes ahead.
 */
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { dutchToday } from '../domain/days';
import { exceedsPlan } from '../domain/plans';
import { selectMonitors, selectPlan, serverNow } from '../redux/selectors';

const hasRoomFor = (monitor, state) =>
  !exceedsPlan(selectPlan(state), monitor, selectMonitors(state), dutchToday(serverNow(state)));

/** @returns {(monitor: { id?: string, active: boolean, dateTo: string }, proceed: () => void) => void} */
export default function usePlanGate() {
  const store = useStore();
  const navigation = useNavigation();
  const waiting = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const held = waiting.current;
      waiting.current = null;
      if (held && hasRoomFor(held.monitor, store.getState())) held.proceed();
    }, [store]),
  );

  return useCallback(
    (monitor, proceed) => {
      if (hasRoomFor(monitor, store.getState())) {
        proceed();
        return;
      }
      waiting.current = { monitor, proceed };
      navigation.navigate('Paywall', { atLimit: true, monitorId: monitor.id });
    },
    [navigation, store],
  );
}
