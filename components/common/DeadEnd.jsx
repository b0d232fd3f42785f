/** A whole screen that says why there is nothing here, and leads back to Monitors. */
import useSentences from '../../hooks/useSentences';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

/** `topic` is the sentence key that holds its `title` and `message`. */
export default function DeadEnd({ topic, icon, onLeave }) {
  const { t } = useSentences();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={icon}
          title={t(`${topic}.title`)}
          message={t(`${topic}.message`)}
          action={{ label: t('common.backToMonitors'), onPress: onLeave }}
        />
      </ScrollBody>
    </Screen>
  );
}
