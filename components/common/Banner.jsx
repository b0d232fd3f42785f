/** A tinted notice, with the `actions` that answer it. */
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/type';
import useTheme from '../../hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import Wrap from './Wrap';

export default function Banner({ tone = 'muted', icon, title, message, actions = [] }) {
  const { surface } = useTheme();
  return (
    <View style={[styles.banner, surface[tone]]}>
      <View style={styles.head}>
        <Icon name={icon} tone={tone} style={styles.icon} />
        <View style={styles.words}>
          <Text variant="label" tone={tone === 'muted' ? 'plain' : tone}>
            {title}
          </Text>
          {message && (
            <Text variant="small" tone={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <Wrap>
          {actions.map((action) => (
            <Button key={action.label} small tone="plain" style={styles.action} {...action} />
          ))}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.md, borderWidth: 1 },
  head: { flexDirection: 'row', gap: SPACE.sm },
  icon: { lineHeight: TYPE.label.lineHeight },
  words: { flex: 1, gap: SPACE.xxs },
  action: { flexGrow: 1, flexShrink: 1 },
});
