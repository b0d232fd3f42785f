/** A monitor's actions. A paused or expired monitor has a filled button that restarts it. */
import { isRunning, statusOf } from '../../domain/status';
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Grid from '../common/Grid';

function SecondaryAction({ name, ...props }) {
  const { t } = useSentences();
  return <Button small tone="plain" label={t(`detail.actions.${name}`)} {...props} />;
}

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
  const status = statusOf(monitor, today);
  const canStop = isRunning(monitor, today);

  return (
    <>
      {status === 'paused' && (
        <Button icon="play" label={t('detail.actions.resume')} onPress={onResume} />
      )}
      {status === 'expired' && (
        <Button icon="calendar-outline" label={t('detail.actions.extend')} onPress={onEdit} />
      )}
      <Grid columnCount={2}>
        {canStop && <SecondaryAction name="booked" icon="checkmark-done" onPress={onBooked} />}
        {canStop && <SecondaryAction name="pause" icon="pause" onPress={onPause} />}
        <SecondaryAction name="edit" icon="create-outline" onPress={onEdit} />
        <SecondaryAction name="delete" icon="trash-outline" onPress={onDelete} />
      </Grid>
    </>
  );
}
