/** The frame of every screen: a header and a footer that stay put, clear of the system's bars. */
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';

export default function Screen({ header, footer, children }) {
  const { paint } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, paint.page]}>
      <SafeAreaView style={[styles.fill, styles.column]}>
        {header}
        {children}
        {footer && <View style={[styles.footer, paint.rule]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: COLUMN,
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
