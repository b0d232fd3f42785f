/** What Onboarding does: three panels, then the system's prompt for notifications. */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createInstall } from '../redux/thunks';
import useNotificationAccess from './useNotificationAccess';
import useServices from './useServices';
import useTask from './useTask';

const PANELS = ['watches', 'neverBooks', 'independent'];

export default function useOnboarding() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const notifications = useNotificationAccess();
  const [index, setIndex] = useState(0);
  const isLast = index === PANELS.length - 1;

  const finish = useTask(async () => {
    await notifications.ask();
    dispatch(createInstall());
  });

  return {
    panel: PANELS[index],
    progress: { step: index + 1, total: PANELS.length },
    promptsNext: isLast && Boolean(push),
    isFinishing: finish.isBusy,
    next: isLast ? finish.run : () => setIndex(index + 1),
    back: index > 0 ? () => setIndex(index - 1) : undefined,
  };
}
