/** Short lines that belong together, stacked closely. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

export default function Lines({ children }) {
  return <View style={styles.lines}>{children}</View>;
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs } });
