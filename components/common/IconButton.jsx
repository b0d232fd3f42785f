/** A round button that shows only an icon; its `label` is for screen readers. */
import { StyleSheet } from 'react-native';
import { CORNER } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, disabled, onPress }) {
  const { surface } = useTheme();
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, surface.tinted]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
});
