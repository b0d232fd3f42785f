/** Whether alerts can reach this phone, and the ways to make them. */
import { useSelector } from 'react-redux';
import { selectNotifications } from '../redux/selectors';
import { withDeadline } from '../services/guards';
import { showProblem } from '../services/toast';
import useOpeners from './useOpeners';
import useSentences from './useSentences';
import useServices from './useServices';

/** Long enough to read the system's prompt. A later answer is picked up by the next sync. */
const PROMPT_DEADLINE_MS = 30_000;

const SILENT_STATUSES = ['denied', 'failing', 'unavailable'];

export default function useNotificationAccess() {
  const { push, syncer } = useServices();
  const { openSettings } = useOpeners();
  const { t } = useSentences();
  const status = useSelector(selectNotifications);

  async function ask() {
    try {
      return await withDeadline(PROMPT_DEADLINE_MS, () => push?.requestPermission());
    } catch {
      showProblem(t('notifications.askFailed'));
      return false;
    }
  }

  // iOS lists an app's notifications in its settings only once the app has asked.
  async function turnOn() {
    if (await ask()) await syncer.sync();
    else await openSettings();
  }

  return { status, isSilent: SILENT_STATUSES.includes(status), ask, turnOn };
}
