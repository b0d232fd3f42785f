/** How far along a run of steps is. */
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';

export default function Progress({ step, total }) {
  const { t } = useSentences();
  const { surface } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.step', { step, total })} style={styles.track}>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.part, index < step ? surface.filled : surface.tinted]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACE.xs },
  part: { flex: 1, height: SPACE.xs, borderRadius: CORNER.pill },
});
