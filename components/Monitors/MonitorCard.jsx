/** One monitor at a glance: what is watched, whether the watch is alive, and what can be booked. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { getDisplayStatus, notesOf } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Card from '../common/Card';
import Lines from '../common/Lines';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Heartbeat from '../monitor/Heartbeat';
import MonitorFacts from '../monitor/MonitorFacts';
import MonitorNotes from '../monitor/MonitorNotes';
import StandingLine from '../monitor/StandingLine';
import EarliestSlot from './EarliestSlot';

function MonitorCard({ monitor, today, checkedMinutesAgo, isStale, isDelayed, actions }) {
  const { t, say } = useSentences();
  const notes = notesOf(monitor, today);
  const hasHiddenSlots = notes.includes('hiddenDates') || notes.includes('hiddenTimes');

  return (
    <Card list>
      {/* It has no label of its own, so that a screen reader reads all that it holds. */}
      <Touchable onPress={() => actions.open(monitor)} style={styles.summary}>
        <Lines>
          <StandingLine monitor={monitor} today={today} />
          <Text variant="heading">{say.service(monitor.serviceId)}</Text>
        </Lines>
        {getDisplayStatus(monitor, today) === 'found' && (
          <EarliestSlot monitor={monitor} today={today} isStale={isStale} />
        )}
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
      {hasHiddenSlots && (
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
});
