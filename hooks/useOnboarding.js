/** What Onboarding does: three panels, then the system's prompt for notifications. */
import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { createInstall } from '../redux/thunks';
import useNotificationAccess from './useNotificationAccess';
import useServices from './useServices';
import useTask from './useTask';

const PANELS = ['watches', 'neverBooks', 'independent'];

export default function useOnboarding() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { panelIndex = 0 } = useRoute().params ?? {};
  const { push } = useServices();
  const notifications = useNotificationAccess();
  const isLast = panelIndex === PANELS.length - 1;

  const finishTask = useTask(async () => {
    await notifications.ask();
    dispatch(createInstall());
  });

  // Each panel is a route, so that Android's back button and iOS's swipe return to the previous one.
  function showNextPanel() {
    if (navigation.isFocused()) navigation.push('Onboarding', { panelIndex: panelIndex + 1 });
  }

  return {
    panel: PANELS[panelIndex],
    progress: { step: panelIndex + 1, total: PANELS.length },
    promptsNext: isLast && Boolean(push),
    isFinishing: finishTask.isBusy,
    onNext: isLast ? finishTask.run : showNextPanel,
    onBack: panelIndex > 0 ? navigation.goBack : undefined,
  };
}
