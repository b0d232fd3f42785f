/** A line of a list card. With `onPress` it is a button, and ends in a chevron or its `accessory`. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import Icon from './Icon';
import IconChip from './IconChip';
import Text from './Text';
import Touchable from './Touchable';

export default function Row({ icon, tone, title, details = [], accessory, onPress, ...props }) {
  const lines = details.filter(Boolean);
  const content = (
    <>
      {icon && <IconChip icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="small" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, ...lines].join(', ')}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {content}
      {accessory ?? <Icon name="chevron-forward" tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: SPACE.xxs },
});
