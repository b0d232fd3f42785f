/** The earliest match on a Found card. It is lime only while it is confirmed to be open. */
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { MAX_MATCHES } from '../../domain/limits';
import { findEarliestMatch, isConfirmedOpen } from '../../domain/slots';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import Fact from '../common/Fact';
import Text from '../common/Text';

export default function EarliestSlot({ monitor, today, isStale }) {
  const { t, say } = useSentences();
  const { surface } = useTheme();
  const match = findEarliestMatch(monitor, { today, isStale });
  const isConfirmed = isConfirmedOpen(match, monitor, { today, isStale });
  const tone = isConfirmed ? 'lime' : 'tinted';
  const openCount = monitor.matches.filter(({ open }) => open).length;
  const sentenceKey = openCount < MAX_MATCHES ? 'monitors.slotsAt' : 'monitors.manySlotsAt';

  return (
    <View style={[styles.slot, surface[tone]]}>
      <Text variant="heading" tone={tone}>
        {say.slot(match.slotStart)}
      </Text>
      <Text variant="small" tone={tone}>
        {t(sentenceKey, { location: say.location(match.locationId), count: openCount - 1 })}
      </Text>
      {!isConfirmed && (
        <Fact icon="help-circle-outline" tone={tone} variant="label">
          {t('detail.availability.unchecked')}
        </Fact>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACE.xxs, padding: SPACE.md, borderRadius: CORNER.md },
});
