/** A small caption with a badge across from it, as a card's first line. */
import { StyleSheet } from 'react-native';
import Text from './Text';
import Wrap from './Wrap';

export default function Captioned({ caption, tone = 'muted', children }) {
  return (
    <Wrap style={styles.line}>
      <Text variant="label" tone={tone}>
        {caption}
      </Text>
      {children}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', justifyContent: 'space-between' },
});
