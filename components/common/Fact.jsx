/** One short line of text behind a small icon. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Icon from './Icon';
import Text from './Text';

export default function Fact({ icon, tone, variant = 'small', children, ...props }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size="sm" tone={tone ?? 'muted'} style={styles.icon} />
      <Text variant={variant} tone={tone} {...props}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACE.sm, maxWidth: '100%' },
  icon: { marginTop: SPACE.xxs },
});
