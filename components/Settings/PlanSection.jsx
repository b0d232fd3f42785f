/** The plan, and the ways to change it. */
import { dutchToday } from '../../domain/days';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';

export default function PlanSection({
  plan,
  intervalSeconds,
  entitlement,
  restore,
  onUpgrade,
  onManage,
}) {
  const { t, say } = useSentences();
  const paidUntil = plan === 'pro' && entitlement?.expiresAt;
  const term =
    paidUntil &&
    t(entitlement.renews ? 'settings.renews' : 'settings.ends', {
      day: say.fullDay(dutchToday(Date.parse(paidUntil))),
    });

  return (
    <Section title={t('settings.plan')}>
      <Card list>
        <Row
          icon="flash-outline"
          title={t(`plan.${plan}.title`)}
          details={[t(`plan.${plan}.monitors`), say.interval(intervalSeconds), term]}
        />
        {plan === 'free' && <Row title={t('settings.upgrade')} onPress={onUpgrade} />}
        <Row
          title={t('settings.manage')}
          accessory={<Icon name="open-outline" tone="muted" />}
          onPress={onManage}
        />
        <Row
          title={t('purchase.restore')}
          accessory={<Icon name="refresh" tone="muted" />}
          disabled={restore.isBusy}
          onPress={restore.run}
        />
      </Card>
    </Section>
  );
}
