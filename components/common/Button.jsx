/**
 * A labelled button. A screen has one in the `filled` tone; a `bare` one is only its label, and a
 * `small` one sits inside a card or a banner.
 */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Button({
  label,
  spokenLabel = label,
  icon,
  bare = false,
  tone = bare ? 'plain' : 'filled',
  small = false,
  busy = false,
  disabled = false,
  style,
  onPress,
}) {
  const { colors, surface } = useTheme();
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, !bare && [styles.boxed, surface[tone], !small && styles.large], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.tones[tone].ink} />}
      {icon && !busy && <Icon name={icon} size={small ? 'sm' : 'md'} tone={tone} />}
      <Text
        variant={small ? 'label' : 'strong'}
        tone={tone}
        centered
        style={bare && !icon && styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  boxed: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
  },
  link: { textDecorationLine: 'underline' },
  large: { minHeight: 52 },
});
