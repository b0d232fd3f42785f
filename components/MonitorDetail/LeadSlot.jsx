/** The slot to race for, with the way to book it. It is lime only while it is known to be open. */
import { StyleSheet, View } from 'react-native';
import { slotDay, slotTime } from '../../domain/days';
import useSentences from '../../hooks/useSentences';
import Captioned from '../common/Captioned';
import Card from '../common/Card';
import Text from '../common/Text';
import AvailabilityBadge from './AvailabilityBadge';
import SiteGuide from './SiteGuide';

const LOOKS = {
  open: { tone: 'lime', buttonTone: 'charcoal', badge: { tone: 'charcoal' } },
  unchecked: { buttonTone: 'filled' },
};

export default function LeadSlot({ monitor, slot, onOpen, onOpenInBrowser }) {
  const { t, say } = useSentences();
  const { slotStart, availability, isAlerted, locationId, location } = slot;
  const { tone, buttonTone, badge } = LOOKS[availability];
  const caption = t(isAlerted ? 'detail.fromAlert' : 'detail.earliest');

  return (
    <Card tone={tone} role="region" aria-label={caption}>
      <Captioned caption={caption} tone={tone}>
        <AvailabilityBadge availability={availability} {...badge} />
      </Captioned>
      <View accessible>
        <Text variant="title" tone={tone}>
          {say.fullDay(slotDay(slotStart))}
        </Text>
        <View style={styles.time}>
          <Text variant="display" tone={tone}>
            {slotTime(slotStart)}
          </Text>
          <Text variant="label" tone={tone}>
            {say.zone}
          </Text>
        </View>
      </View>
      <SiteGuide
        monitor={monitor}
        place={location ?? say.location(locationId)}
        tone={tone}
        buttonTone={buttonTone}
        onOpen={onOpen}
        onOpenInBrowser={onOpenInBrowser}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexDirection: 'row', alignItems: 'baseline' } });
