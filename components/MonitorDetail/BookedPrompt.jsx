/** Asked on the way back from the booking site. It covers nothing, as the next slot may be waiting. */
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';

export default function BookedPrompt({ onBooked, onNotYet }) {
  const { t } = useSentences();
  return (
    <Banner
      tone="tinted"
      icon="help-circle-outline"
      title={t('booked.question')}
      actions={[
        { label: t('booked.notYet'), onPress: onNotYet },
        { label: t('booked.yes'), onPress: onBooked },
      ]}
    />
  );
}
