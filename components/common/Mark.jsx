/** Plekje's mark as a picture: a grid of taken spots, with one lime spot open. */
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';

const GRID = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
];

export default function Mark({ icon, openSpot = 5, large = false }) {
  const { surface } = useTheme();
  const draw = (spot) =>
    spot === openSpot ? (
      <View key={spot} style={[styles.spot, styles.open, surface.lime]}>
        <Icon name={icon} size={large ? 'xl' : 'lg'} tone="lime" />
      </View>
    ) : (
      <View key={spot} style={[styles.spot, surface.tinted]} />
    );

  return (
    <View aria-hidden style={[styles.grid, large && styles.large]}>
      {GRID.map((spots) => (
        <View key={spots[0]} style={styles.row}>
          {spots.map(draw)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: 148, aspectRatio: 1, gap: SPACE.sm },
  large: { width: '60%' },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.sm },
  spot: { flex: 1, borderRadius: '28%' },
  open: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
});
