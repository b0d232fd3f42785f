/** The box of a checkbox, or the `round` one of a single choice. */
import { StyleSheet, View } from 'react-native';
import { CORNER, ICON_SIZE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';

export default function Tick({ checked, round = false }) {
  const { surface, paint } = useTheme();
  return (
    <View style={[styles.box, round && styles.round, checked ? surface.selected : paint.outline]}>
      {checked && <Icon name="checkmark" size="sm" tone="selected" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: ICON_SIZE.lg,
    height: ICON_SIZE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.sm,
    borderWidth: 1.5,
  },
  round: { borderRadius: CORNER.pill },
});
