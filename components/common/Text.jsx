/** All text: a `variant` from the type ladder, in the ink of a `tone`. */
import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, TYPE } from '../../constants/type';
import useTheme from '../../hooks/useTheme';

export default function Text({ variant = 'body', tone = 'plain', centered, style, ...props }) {
  const { ink } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? MAX_FONT_SCALE.default}
      style={[styles.text, styles[variant], ink[tone], centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
