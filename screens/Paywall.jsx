/** Free beside Pro. At the Free limit it also offers the way on that costs nothing. */
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Header from '../components/common/Header';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Text from '../components/common/Text';
import PlanCard from '../components/Paywall/PlanCard';
import SubscribeButton from '../components/Paywall/SubscribeButton';
import usePaywall from '../hooks/usePaywall';
import useSentences from '../hooks/useSentences';

export default function Paywall() {
  const { t, say } = useSentences();
  const { price, subscribe, restore, runningMonitor, pauseInstead, close } = usePaywall();

  return (
    <Screen
      header={<Header title={t('paywall.title')} onClose={close} />}
      footer={<SubscribeButton price={price} subscribe={subscribe} />}
    >
      <ScrollBody>
        <Text role="heading" aria-level={2} variant="display">
          {t(runningMonitor ? 'paywall.limitHeadline' : 'paywall.headline')}
        </Text>
        <PlanCard
          plan="pro"
          tone="charcoal"
          price={price.text && t('paywall.perMonth', { price: price.text })}
        />
        <PlanCard plan="free" price={t('paywall.currentPlan')} />
        {runningMonitor && (
          <Banner
            tone="tinted"
            icon="swap-horizontal"
            title={t('paywall.stayFree')}
            message={t('paywall.stayFreeHow', { service: say.service(runningMonitor.serviceId) })}
            actions={[{ label: t('paywall.pauseInstead'), onPress: pauseInstead }]}
          />
        )}
        <Text variant="small" tone="muted">
          {t('paywall.terms')}
        </Text>
        <Button bare label={t('purchase.restore')} busy={restore.isBusy} onPress={restore.run} />
      </ScrollBody>
    </Screen>
  );
}
