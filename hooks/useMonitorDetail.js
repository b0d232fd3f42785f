/** What the Monitor detail screen does. Its `monitor` is undefined once that has been deleted. */
import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { slotDay } from '../domain/days';
import { rangeIncluding } from '../domain/ranges';
import { closePastMatches, splitMatches } from '../domain/slots';
import { isRunning } from '../domain/status';
import { selectConnectionError, selectMonitor, selectPlanInterval } from '../redux/selectors';
import { monitorDeleted } from '../redux/slices/monitorsSlice';
import useBooking from './useBooking';
import useChangeMonitor from './useChangeMonitor';
import useClock from './useClock';
import useHeartbeat from './useHeartbeat';
import useServices from './useServices';
import useSheet from './useSheet';
import useTask from './useTask';

export default function useMonitorDetail() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { monitorId, ...alert } = useRoute().params;
  const { syncer } = useServices();
  const clock = useClock();
  const getHeartbeat = useHeartbeat(clock);
  const change = useChangeMonitor();
  const sheet = useSheet();
  const refresh = useTask(syncer.sync);
  const intervalSeconds = useSelector(selectPlanInterval);
  const connectionError = useSelector(selectConnectionError);
  const storedMonitor = useSelector((state) => selectMonitor(state, monitorId));
  const { now, today } = clock;

  const monitor = storedMonitor && closePastMatches(storedMonitor, now);
  const heartbeat = monitor && getHeartbeat(monitor);
  const slots = monitor && splitMatches(monitor, alert, { now, today, isStale: heartbeat.isStale });
  const displayedSlot = slots?.lead ?? slots?.goneAlert;
  const defaultBookedDay = displayedSlot ? slotDay(displayedSlot.slotStart) : monitor?.dateTo;
  const booking = useBooking(monitor, defaultBookedDay, today);

  if (!monitor) return { toMonitors: navigation.popToTop };

  const nearest = monitor.nearestOutsideDate;
  const widerRange = nearest && rangeIncluding(monitor, nearest, today);

  function openEditForm() {
    // The alert's slot may not match the edited service or party size.
    navigation.replaceParams({ monitorId });
    navigation.navigate('MonitorForm', { monitorId });
  }

  function deleteMonitor() {
    navigation.popToTop();
    dispatch(monitorDeleted(monitorId));
  }

  return {
    monitor,
    isRunning: isRunning(monitor, today),
    slots,
    today,
    heartbeat,
    connectionError,
    intervalSeconds,
    booking,
    refresh,
    back: navigation.goBack,
    noteActions: {
      onRetry: () => change(monitor),
      onOpenSite: booking.visit,
      onWiden: widerRange && (() => change(monitor, widerRange)),
    },
    actions: {
      onBooked: booking.booked,
      onPause: () => change(monitor, { active: false }),
      onResume: () => change(monitor, { active: true }),
      onEdit: openEditForm,
      onDelete: () => sheet.open('delete'),
    },
    deleteSheet: {
      visible: sheet.name === 'delete',
      onConfirm: deleteMonitor,
      onClose: sheet.close,
    },
  };
}
