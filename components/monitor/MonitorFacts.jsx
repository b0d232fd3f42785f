/** What a monitor watches for. A card leaves out the defaults; the `full` list spells everything out. */
import { ALL_WEEKDAYS } from '../../domain/days';
import useSentences from '../../hooks/useSentences';
import Fact from '../common/Fact';
import Lines from '../common/Lines';

export default function MonitorFacts({ monitor, full = false }) {
  const { t, say } = useSentences();
  const { locationIds, weekdays, persons } = monitor;
  return (
    <Lines>
      <Fact icon="location-outline">
        {full ? locationIds.map(say.location).join('\n') : say.locations(locationIds)}
      </Fact>
      <Fact icon="calendar-clear-outline">{say.range(monitor)}</Fact>
      {(full || weekdays.length < ALL_WEEKDAYS.length) && (
        <Fact icon="repeat">{say.weekdays(weekdays)}</Fact>
      )}
      <Fact icon="time-outline">{say.window(monitor)}</Fact>
      {persons > 1 && <Fact icon="people-outline">{t('monitor.persons', { count: persons })}</Fact>}
    </Lines>
  );
}
