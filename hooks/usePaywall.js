/** What the Paywall does. It closes as soon as there is Pro, or room on Free. */
import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isRunning } from '../domain/status';
import { selectMonitors, selectPlan } from '../redux/selectors';
import { changeMonitor } from '../redux/thunks';
import useClock from './useClock';
import usePrice from './usePrice';
import usePurchases from './usePurchases';

export default function usePaywall() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { atLimit = false, monitorId } = useRoute().params ?? {};
  const { today } = useClock();
  const isPro = useSelector(selectPlan) === 'pro';
  const inTheWay = useSelector(selectMonitors).filter(
    (monitor) => atLimit && monitor.id !== monitorId && isRunning(monitor, today),
  );

  useFocusEffect(
    useCallback(() => {
      if (isPro) navigation.goBack();
    }, [isPro, navigation]),
  );

  function pauseInstead() {
    // A second tap would close the screen underneath too.
    if (!navigation.isFocused()) return;
    inTheWay.forEach(({ id }) => dispatch(changeMonitor(id, { active: false })));
    navigation.goBack();
  }

  return {
    ...usePurchases(),
    price: usePrice(),
    runningMonitor: inTheWay[0],
    pauseInstead,
    close: navigation.goBack,
  };
}
