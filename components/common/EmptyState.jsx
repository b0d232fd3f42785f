/** Fills a screen that has nothing to show, and offers the next step. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Button from './Button';
import Mark from './Mark';
import Text from './Text';

export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <Mark icon={icon} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </View>
      <Button style={styles.action} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.lg,
  },
  words: { gap: SPACE.sm },
  action: { alignSelf: 'stretch' },
});
