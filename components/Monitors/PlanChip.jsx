/** Free or Pro, as a button. */
import { StyleSheet } from 'react-native';
import useSentences from '../../hooks/useSentences';
import Badge from '../common/Badge';
import Touchable from '../common/Touchable';

const LOOKS = { free: { tone: 'plain' }, pro: { tone: 'filled', icon: 'flash' } };

export default function PlanChip({ plan, onPress }) {
  const { t } = useSentences();
  return (
    <Touchable label={t(`plan.${plan}.title`)} onPress={onPress} style={styles.chip}>
      <Badge {...LOOKS[plan]} label={t(`plan.${plan}.name`)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ chip: { justifyContent: 'center' } });
