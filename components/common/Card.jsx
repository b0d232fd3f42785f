/** A raised surface. A `list` card runs its rows edge to edge, with a rule between them. */
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';

export default function Card({ tone = 'plain', list = false, children, ...props }) {
  const { surface, paint } = useTheme();
  const ruled = (row, index) => (
    <View key={row.key} style={index > 0 && [styles.ruled, paint.rule]}>
      {row}
    </View>
  );
  return (
    <View style={[styles.card, !list && styles.padded, surface[tone], paint.raised]} {...props}>
      {list ? Children.toArray(children).map(ruled) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.lg, borderWidth: 1 },
  padded: { gap: SPACE.md, padding: SPACE.lg },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
});
