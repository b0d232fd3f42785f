/** Lays controls side by side, and on more lines when the screen is narrow or the text is large. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';

export default function Wrap({ style, ...props }) {
  return <View style={[styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
