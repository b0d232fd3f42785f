/** Whatever stands between this phone and its alerts. Draws nothing while all is well. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';
import ConnectionBanner from '../monitor/ConnectionBanner';

export default function MonitorsBanners({
  connectionError,
  notifications,
  storageTrouble,
  onDismissStorageTrouble,
}) {
  const { t } = useSentences();
  const turnOn = { label: t('notifications.openSettings'), onPress: notifications.turnOn };

  const banners = [
    notifications.isSilent && {
      topic: `notifications.${notifications.status}`,
      tone: 'warning',
      icon: 'notifications-off-outline',
      actions: notifications.status === 'denied' ? [turnOn] : [],
    },
    storageTrouble && {
      topic: `monitors.${storageTrouble}`,
      tone: 'danger',
      icon: 'alert-circle',
      actions: [{ label: t('common.close'), onPress: onDismissStorageTrouble }],
    },
  ].filter(Boolean);
  const hasBanners = Boolean(connectionError) || banners.length > 0;

  return (
    <View aria-live="polite" style={hasBanners && styles.banners}>
      {connectionError && <ConnectionBanner error={connectionError} />}
      {banners.map(({ topic, ...props }) => (
        <Banner
          key={topic}
          title={t(`${topic}.title`)}
          message={t(`${topic}.message`)}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACE.sm, marginBottom: SPACE.lg } });
