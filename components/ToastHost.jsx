/** Draws toasts in the app's theme, under the header so that its buttons stay within reach. */
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLUMN, CORNER, HEADER_HEIGHT, SPACE } from '../constants/layout';
import useTheme from '../hooks/useTheme';
import Icon from './common/Icon';
import Text from './common/Text';
import Touchable from './common/Touchable';

function Notice({ title, message, tone, icon, onPress, onDismiss }) {
  const { surface, paint } = useTheme();
  return (
    <View role="alert" style={styles.frame}>
      <Touchable
        onPress={onPress ?? onDismiss}
        style={[styles.toast, surface[tone], paint.floating]}
      >
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {message && (
            <Text variant="small" tone={tone}>
              {message}
            </Text>
          )}
        </View>
        <Icon name={onPress ? 'chevron-forward' : 'close'} tone={tone} />
      </Touchable>
    </View>
  );
}

// The library only moves a hidden toast off screen, where a screen reader would still find it.
const TOAST_TYPES = {
  notice: ({ isVisible, props, hide }) => isVisible && <Notice {...props} onDismiss={hide} />,
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_TYPES} type="notice" topOffset={top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, paddingHorizontal: SPACE.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER.lg,
    borderWidth: 1,
  },
  words: { flex: 1 },
});
