/** A monitor's status and settings in full, with a way to act on each of its notes. */
import { isWatched } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Heartbeat from '../monitor/Heartbeat';
import MonitorFacts from '../monitor/MonitorFacts';
import MonitorNotes from '../monitor/MonitorNotes';
import StandingLine from '../monitor/StandingLine';

export default function StatusCard({
  monitor,
  today,
  heartbeat,
  intervalSeconds,
  onRetry,
  onOpenSite,
  onWiden,
}) {
  const { t, say } = useSentences();

  function actionsFor(note) {
    if (note === 'refused') return [{ label: t('common.tryAgain'), onPress: onRetry }];
    if (note !== 'nearest') return [];
    const nearest = monitor.nearestOutsideDate;
    const day = say.day(nearest, today);
    const book = { label: t('detail.bookNearest', { day }), onPress: () => onOpenSite(nearest) };
    return onWiden ? [book, { label: t('detail.widen', { day }), onPress: onWiden }] : [book];
  }

  return (
    <Card>
      <StandingLine monitor={monitor} today={today} />
      <MonitorFacts monitor={monitor} full />
      <MonitorNotes monitor={monitor} today={today} actionsFor={actionsFor} />
      <Heartbeat monitor={monitor} today={today} {...heartbeat}>
        {isWatched(monitor, today) && (
          <Fact icon="sync-outline" tone="muted">
            {say.interval(intervalSeconds)}
          </Fact>
        )}
      </Heartbeat>
    </Card>
  );
}
