/** One monitor at a glance: what is watched, whether the watch is alive, and what can be booked. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/layout';
import { MAX_MATCHES } from '../../domain/limits';
import { notesOf, standingOf } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import useTheme from '../../hooks/useTheme';
import Button from '../common/Button';
import Card from '../common/Card';
import Lines from '../common/Lines';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Heartbeat from '../monitor/Heartbeat';
import MonitorFacts from '../monitor/MonitorFacts';
import MonitorNotes from '../monitor/MonitorNotes';
import StandingLine from '../monitor/StandingLine';

function EarliestSlot({ matches }) {
  const { t, say } = useSentences();
  const { surface } = useTheme();
  const [earliest, ...later] = matches.filter(({ open }) => open);
  const more = later.length + 1 < MAX_MATCHES ? 'monitors.slotsAt' : 'monitors.manySlotsAt';
  return (
    <View style={[styles.slot, surface.lime]}>
      <Text variant="heading" tone="lime">
        {say.slot(earliest.slotStart)}
      </Text>
      <Text variant="small" tone="lime">
        {t(more, { location: say.location(earliest.locationId), count: later.length })}
      </Text>
    </View>
  );
}

function MonitorCard({ monitor, today, checkedMinutesAgo, isDelayed, actions }) {
  const { t, say } = useSentences();
  const notes = notesOf(monitor, today);
  const isBlind = notes.includes('hiddenDates') || notes.includes('hiddenTimes');

  return (
    <Card list>
      {/* It has no label of its own, so that a screen reader reads all that it holds. */}
      <Touchable onPress={() => actions.open(monitor)} style={styles.summary}>
        <Lines>
          <StandingLine monitor={monitor} today={today} />
          <Text variant="heading">{say.service(monitor.serviceId)}</Text>
        </Lines>
        {standingOf(monitor, today) === 'found' && <EarliestSlot matches={monitor.matches} />}
        <MonitorFacts monitor={monitor} />
        <MonitorNotes monitor={monitor} today={today} />
        <Heartbeat
          monitor={monitor}
          today={today}
          checkedMinutesAgo={checkedMinutesAgo}
          isDelayed={isDelayed}
        />
      </Touchable>
      {notes.includes('refused') && (
        <Button
          bare
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => actions.retry(monitor)}
        />
      )}
      {isBlind && (
        <Button
          bare
          icon="open-outline"
          label={t('detail.openSite')}
          onPress={() => actions.openSite(monitor)}
        />
      )}
    </Card>
  );
}

export default memo(MonitorCard);

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, padding: SPACE.lg },
  slot: { gap: SPACE.xxs, padding: SPACE.md, borderRadius: CORNER.md },
});
