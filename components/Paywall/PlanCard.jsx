/** What one plan gives. */
import { StyleSheet } from 'react-native';
import { INTERVAL_SECONDS } from '../../domain/plans';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Lines from '../common/Lines';
import Text from '../common/Text';
import Wrap from '../common/Wrap';

export default function PlanCard({ plan, tone, price }) {
  const { t, say } = useSentences();
  return (
    <Card tone={tone}>
      <Wrap style={styles.head}>
        <Text role="heading" aria-level={3} variant="title" tone={tone}>
          {t(`plan.${plan}.name`)}
        </Text>
        <Text variant="strong" tone={tone ?? 'muted'}>
          {price}
        </Text>
      </Wrap>
      <Lines>
        <Fact icon="flash-outline" variant="body" tone={tone}>
          {say.interval(INTERVAL_SECONDS[plan])}
        </Fact>
        <Fact icon="albums-outline" variant="body" tone={tone}>
          {t(`plan.${plan}.monitors`)}
        </Fact>
      </Lines>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'baseline', justifyContent: 'space-between' },
});
