/** A tapped alert's slot that has gone. It is compact, so that the next open slot fits below it. */
import { StyleSheet } from 'react-native';
import { slotDay, slotTime } from '../../domain/days';
import useSentences from '../../hooks/useSentences';
import Captioned from '../common/Captioned';
import Card from '../common/Card';
import Lines from '../common/Lines';
import Text from '../common/Text';
import Wrap from '../common/Wrap';
import AvailabilityBadge from './AvailabilityBadge';

export default function GoneSlot({ slot: { slotStart, locationId, location } }) {
  const { t, say } = useSentences();
  return (
    <Card role="region" aria-label={t('detail.fromAlert')}>
      <Lines>
        <Captioned caption={t('detail.fromAlert')}>
          <AvailabilityBadge availability="gone" />
        </Captioned>
        <Wrap accessible>
          <Text variant="heading" tone="muted" style={styles.struckThrough}>
            {say.fullDay(slotDay(slotStart))}
          </Text>
          <Text variant="heading" tone="muted" style={styles.struckThrough}>
            {slotTime(slotStart) + say.zone}
          </Text>
        </Wrap>
        <Text variant="small" tone="muted">
          {location ?? say.location(locationId)}
        </Text>
      </Lines>
    </Card>
  );
}

const styles = StyleSheet.create({ struckThrough: { textDecorationLine: 'line-through' } });
