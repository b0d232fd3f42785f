/** Whether the watch is alive: when it last checked, and a warning if that is too long ago. */
import { isWatched } from '../../domain/outlook';
import useSentences from '../../hooks/useSentences';
import Fact from '../common/Fact';
import Lines from '../common/Lines';

export default function Heartbeat({ monitor, today, checkedMinutesAgo, isDelayed, children }) {
  const { t, say } = useSentences();
  const unchecked = isWatched(monitor, today) ? 'monitor.awaitingCheck' : 'monitor.neverChecked';
  return (
    <Lines>
      {isDelayed && (
        <Fact icon="warning" tone="warning" variant="label">
          {t('monitor.delayed')}
        </Fact>
      )}
      <Fact icon="pulse" tone="muted">
        {checkedMinutesAgo === null
          ? t(unchecked)
          : t('monitor.lastChecked', { age: say.age(checkedMinutesAgo) })}
      </Fact>
      {children}
    </Lines>
  );
}
