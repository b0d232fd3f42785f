/** Returns a function that computes a monitor's heartbeat at the time in `clock`. */
import { useSelector } from 'react-redux';
import { getHeartbeat } from '../domain/outlook';
import { selectConnection, selectServerInterval } from '../redux/selectors';

export default function useHeartbeat(clock) {
  const intervalSeconds = useSelector(selectServerInterval);
  // Until the first sync ends, `lastCheckedAt` dates from the previous visit and proves no delay.
  const isConnecting = useSelector(selectConnection) === 'connecting';

  return (monitor) => {
    const heartbeat = getHeartbeat(monitor, { ...clock, intervalSeconds });
    return { ...heartbeat, isDelayed: heartbeat.isDelayed && !isConnecting };
  };
}
