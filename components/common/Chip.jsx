/** A pill that is a `radio` or a `checkbox`. A tick shows the choice, besides the colour. */
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  role = 'radio',
  label,
  spokenLabel = label,
  checked,
  style,
  onPress,
}) {
  const { surface } = useTheme();
  const tone = checked ? 'selected' : 'plain';
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, surface[tone], style]}
    >
      {checked && <Icon name="checkmark" size="sm" tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
});
