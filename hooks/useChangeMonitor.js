/** Gives a function that changes a monitor within the plan's limit. With no changes it saves again. */
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { changeMonitor } from '../redux/thunks';
import usePlanGate from './usePlanGate';

export default function useChangeMonitor() {
  const dispatch = useDispatch();
  const whenThereIsRoom = usePlanGate();

  return useCallback(
    (monitor, changes) =>
      whenThereIsRoom({ ...monitor, ...changes }, () =>
        dispatch(changeMonitor(monitor.id, changes)),
      ),
    [dispatch, whenThereIsRoom],
  );
}
