/** All text: a `variant` from the type ladder, in the ink of a `tone`. */
import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPE } from '../../constants/type';
import useTheme from '../../hooks/useTheme';

// Large type is legible already, and at full scale a long Dutch word would not fit on a line.
const MAX_SCALE = { display: 1.3, title: 1.5 };

export default function Text({ variant = 'body', tone = 'plain', centered, style, ...props }) {
  const { ink } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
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
