/** What the Monitors screen does. */
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_MONITORS } from '../domain/limits';
import { sortByUrgency } from '../domain/outlook';
import { closePastMatches } from '../domain/slots';
import {
  selectConnectionError,
  selectMonitors,
  selectPlan,
  selectStorageTrouble,
} from '../redux/selectors';
import { storageTroubleChanged } from '../redux/slices/sessionSlice';
import { hideToast, showProblem } from '../services/toast';
import useChangeMonitor from './useChangeMonitor';
import useClock from './useClock';
import useHeartbeat from './useHeartbeat';
import useNotificationAccess from './useNotificationAccess';
import useOpeners from './useOpeners';
import usePlanGate from './usePlanGate';
import useSentences from './useSentences';
import useServices from './useServices';
import useTask from './useTask';

export default function useMonitors() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { syncer } = useServices();
  const { t } = useSentences();
  const { openSite } = useOpeners();
  const clock = useClock();
  const runWithinPlanLimit = usePlanGate();
  const change = useChangeMonitor();
  const monitors = useSelector(selectMonitors);
  const plan = useSelector(selectPlan);
  const { now, today } = clock;

  const sortedMonitors = useMemo(() => {
    const currentMonitors = monitors.map((monitor) => closePastMatches(monitor, now));
    return sortByUrgency(currentMonitors, today);
  }, [monitors, now, today]);

  // One stable object, so that a card is redrawn only when its own monitor changes.
  const cardActions = useMemo(
    () => ({
      open({ id }) {
        // An alert's toast would cover the slot that it is about.
        hideToast();
        navigation.navigate('MonitorDetail', { monitorId: id });
      },
      retry: change,
      openSite,
    }),
    [change, navigation, openSite],
  );

  function addMonitor() {
    if (monitors.length >= MAX_MONITORS) showProblem(t('monitors.full', { max: MAX_MONITORS }));
    else
      runWithinPlanLimit({ active: true, dateTo: today }, () => navigation.navigate('MonitorForm'));
  }

  return {
    monitors: sortedMonitors,
    getHeartbeat: useHeartbeat(clock),
    today,
    plan,
    banners: {
      connectionError: useSelector(selectConnectionError),
      notifications: useNotificationAccess(),
      storageTrouble: useSelector(selectStorageTrouble),
      onDismissStorageTrouble: () => dispatch(storageTroubleChanged(null)),
    },
    refresh: useTask(syncer.sync),
    cardActions,
    addMonitor,
    openPlan: () => navigation.navigate(plan === 'pro' ? 'Settings' : 'Paywall'),
    openSettings: () => navigation.navigate('Settings'),
  };
}
