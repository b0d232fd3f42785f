/** Whatever can be pressed. It dims under a finger, and shrinks a little unless motion is reduced. */
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';

export default function Touchable({ role = 'button', label, disabled, style, ...props }) {
  const { reducesMotion } = useTheme();
  const styleFor = ({ pressed }) => [
    styles.target,
    style,
    disabled && styles.disabled,
    pressed && styles.dimmed,
    pressed && !reducesMotion && styles.shrunk,
  ];
  return (
    <Pressable role={role} aria-label={label} disabled={disabled} style={styleFor} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  disabled: { opacity: 0.5 },
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
