/** Home: every monitor, and whatever is wrong. */
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Header from '../components/common/Header';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import MonitorList from '../components/Monitors/MonitorList';
import MonitorsBanners from '../components/Monitors/MonitorsBanners';
import PlanChip from '../components/Monitors/PlanChip';
import useMonitors from '../hooks/useMonitors';
import useSentences from '../hooks/useSentences';

export default function Monitors() {
  const { t } = useSentences();
  const home = useMonitors();
  const add = { icon: 'add', label: t('monitors.add'), onPress: home.addMonitor };

  return (
    <Screen
      header={
        <Header large title={t('monitors.title')}>
          <PlanChip plan={home.plan} onPress={home.openPlan} />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={home.openSettings}
          />
        </Header>
      }
      footer={home.monitors.length > 0 && <Button {...add} />}
    >
      <MonitorList
        monitors={home.monitors}
        today={home.today}
        getHeartbeat={home.getHeartbeat}
        actions={home.cardActions}
        refresh={home.refresh}
        top={<MonitorsBanners {...home.banners} />}
        empty={
          <EmptyState
            icon="search"
            title={t('monitors.emptyTitle')}
            message={t('monitors.emptyMessage')}
            action={add}
          />
        }
      />
    </Screen>
  );
}
