/** What can be done with a monitor. For one that has stopped, the way to start it stands out. */
import { StyleSheet } from 'react-native';
import { statusOf } from '../../domain/status';
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Wrap from '../common/Wrap';

const WHILE_RUNNING = ['booked', 'pause', 'edit', 'delete'];

const ACTIONS_BY_STATUS = {
  searching: WHILE_RUNNING,
  found: WHILE_RUNNING,
  paused: ['resume', 'edit', 'delete'],
  expired: ['extend', 'edit', 'delete'],
};

export default function MonitorActions({
  monitor,
  today,
  onBooked,
  onPause,
  onResume,
  onEdit,
  onDelete,
}) {
  const { t } = useSentences();
  const main = { tone: 'filled', small: false, style: styles.whole };
  const buttons = {
    booked: { icon: 'checkmark-done', onPress: onBooked },
    pause: { icon: 'pause', onPress: onPause },
    resume: { ...main, icon: 'play', onPress: onResume },
    extend: { ...main, icon: 'calendar-outline', onPress: onEdit },
    edit: { icon: 'create-outline', onPress: onEdit },
    delete: { icon: 'trash-outline', onPress: onDelete },
  };

  return (
    <Wrap>
      {ACTIONS_BY_STATUS[statusOf(monitor, today)].map((name) => (
        <Button
          key={name}
          tone="plain"
          small
          label={t(`detail.actions.${name}`)}
          style={styles.half}
          {...buttons[name]}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: '48.5%' },
  whole: { width: '100%' },
});
