/** One monitor. A slot to book comes first, since whoever taps an alert is racing others for it. */
import Card from '../components/common/Card';
import ConfirmSheet from '../components/common/ConfirmSheet';
import DeadEnd from '../components/common/DeadEnd';
import Header from '../components/common/Header';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import ConnectionBanner from '../components/monitor/ConnectionBanner';
import BookedPrompt from '../components/MonitorDetail/BookedPrompt';
import BookedSheet from '../components/MonitorDetail/BookedSheet';
import GoneSlot from '../components/MonitorDetail/GoneSlot';
import LeadSlot from '../components/MonitorDetail/LeadSlot';
import MatchList from '../components/MonitorDetail/MatchList';
import MonitorActions from '../components/MonitorDetail/MonitorActions';
import SiteGuide from '../components/MonitorDetail/SiteGuide';
import StatusCard from '../components/MonitorDetail/StatusCard';
import useMonitorDetail from '../hooks/useMonitorDetail';
import useSentences from '../hooks/useSentences';

export default function MonitorDetail() {
  const { t, say } = useSentences();
  const detail = useMonitorDetail();
  const { monitor, isRunning, slots, today, booking } = detail;
  if (!monitor) return <DeadEnd topic="detail.missing" icon="trash" onLeave={detail.toMonitors} />;

  const site = { monitor, onOpen: booking.visit, onOpenInBrowser: booking.visitInBrowser };

  return (
    <Screen
      header={<Header title={say.service(monitor.serviceId)} onBack={detail.back} />}
      footer={
        isRunning &&
        booking.hasVisited && (
          <BookedPrompt onBooked={booking.booked} onNotYet={booking.notBooked} />
        )
      }
    >
      <ScrollBody refresh={detail.refresh}>
        {slots.goneAlert && <GoneSlot slot={slots.goneAlert} />}
        {slots.lead && <LeadSlot slot={slots.lead} {...site} />}
        {detail.connectionError && <ConnectionBanner error={detail.connectionError} />}
        <StatusCard
          monitor={monitor}
          today={today}
          heartbeat={detail.heartbeat}
          intervalSeconds={detail.intervalSeconds}
          {...detail.noteActions}
        />
        <MonitorActions monitor={monitor} today={today} {...detail.actions} />
        {slots.others.length > 0 && (
          <MatchList
            title={t(slots.lead ? 'detail.moreMatches' : 'detail.recentMatches')}
            matches={slots.others}
            onOpen={booking.visit}
          />
        )}
        {!slots.lead && (
          <Section title={t('detail.lookYourself')}>
            <Card>
              <SiteGuide buttonTone={isRunning ? 'filled' : 'tinted'} {...site} />
            </Card>
          </Section>
        )}
      </ScrollBody>
      <BookedSheet {...booking.sheet} />
      <ConfirmSheet topic="detail.delete" {...detail.deleteSheet} />
    </Screen>
  );
}
