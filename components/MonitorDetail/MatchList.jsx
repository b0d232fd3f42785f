/** Recent matches, open ones first, each with its way to the booking site. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { slotDay } from '../../domain/days';
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Card from '../common/Card';
import Section from '../common/Section';
import Text from '../common/Text';
import Wrap from '../common/Wrap';
import AvailabilityBadge from './AvailabilityBadge';

function MatchRow({ slotStart, locationId, availability, onOpen }) {
  const { t, say } = useSentences();
  const when = say.slot(slotStart);
  const where = say.location(locationId);
  return (
    <View style={styles.row}>
      <Text variant="strong" tone={availability === 'gone' ? 'muted' : 'plain'}>
        {when}
      </Text>
      <Text variant="small" tone="muted">
        {where}
      </Text>
      <Wrap style={styles.foot}>
        <AvailabilityBadge availability={availability} />
        <Button
          bare
          small
          icon="open-outline"
          label={t('detail.openSite')}
          spokenLabel={`${t('detail.openSite')}: ${when}, ${where}`}
          onPress={() => onOpen(slotDay(slotStart))}
        />
      </Wrap>
    </View>
  );
}

export default function MatchList({ title, matches, onOpen }) {
  return (
    <Section title={title}>
      <Card list>
        {matches.map((match) => (
          <MatchRow key={match.id} {...match} onOpen={onOpen} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  foot: { alignItems: 'center', justifyContent: 'space-between' },
});
