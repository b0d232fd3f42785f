/** Warns that the displayed status is from the last successful sync. */
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';

/** @param {{ error: 'offline' | 'serverTrouble' }} props */
export default function ConnectionBanner({ error }) {
  const { t } = useSentences();
  return (
    <Banner
      tone="tinted"
      icon="cloud-offline-outline"
      title={t(`monitors.${error}.title`)}
      message={t(`monitors.${error}.message`)}
    />
  );
}
