/** Gives a function that tells how long ago a monitor was checked, and whether that is too long. */
import { useSelector } from 'react-redux';
import { heartbeatOf } from '../domain/outlook';
import { selectConnection, selectServerInterval } from '../redux/selectors';

export default function useHeartbeat(clock) {
  const intervalSeconds = useSelector(selectServerInterval);
  // On opening, the stored time is as old as the last visit, which says nothing about the checks.
  const isCatchingUp = useSelector(selectConnection) === 'connecting';

  return (monitor) => {
    const { checkedMinutesAgo, isDelayed } = heartbeatOf(monitor, { ...clock, intervalSeconds });
    return { checkedMinutesAgo, isDelayed: isDelayed && !isCatchingUp };
  };
}
