/** Whatever stands between this phone and its alerts. Draws nothing while all is well. */
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';

const CONNECTION_TOPICS = {
  unreachable: 'monitors.offline',
  temporary: 'monitors.serverTrouble',
  refused: 'monitors.serverTrouble',
};

export default function MonitorsBanners({
  connection,
  notifications,
  storageTrouble,
  onDismissStorageTrouble,
}) {
  const { t } = useSentences();
  const turnOn = { label: t('notifications.openSettings'), onPress: notifications.turnOn };

  const banners = [
    connection in CONNECTION_TOPICS && {
      topic: CONNECTION_TOPICS[connection],
      tone: 'tinted',
      icon: 'cloud-offline-outline',
    },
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

  return (
    <View aria-live="polite" style={banners.length > 0 && styles.banners}>
      {banners.map(({ topic, ...look }) => (
        <Banner key={topic} title={t(`${topic}.title`)} message={t(`${topic}.message`)} {...look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACE.sm, marginBottom: SPACE.lg } });
