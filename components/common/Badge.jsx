/** A status in a pill: an icon and a word, so that it never rests on colour alone. */
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ tone, icon, label }) {
  const { surface } = useTheme();
  return (
    <View style={[styles.badge, surface[tone]]}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
});
