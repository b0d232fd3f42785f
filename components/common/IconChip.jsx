/** An icon on a tinted square. */
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';

export default function IconChip({ icon, tone = 'tinted' }) {
  const { surface } = useTheme();
  return (
    <View style={[styles.chip, surface[tone]]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
  },
});
