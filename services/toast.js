/** Short notices over the screen. `components/ToastHost.jsx` draws them. */
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS = 5_000;
const TAPPING_MS = 12_000;

export const hideToast = () => Toast.hide();

export function showToast({
  title,
  message,
  tone = 'plain',
  icon = 'information-circle',
  onPress,
}) {
  Toast.show({
    type: 'notice',
    visibilityTime: onPress ? TAPPING_MS : READING_MS,
    props: { title, message, tone, icon, onPress },
  });
  AccessibilityInfo.announceForAccessibility([title, message].join(' '));
}

export const showProblem = (title, message) =>
  showToast({ title, message, tone: 'danger', icon: 'alert-circle' });
