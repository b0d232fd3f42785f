/** A titled part of a screen. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Text from './Text';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md, marginTop: SPACE.sm } });
