/** Whether alerts can arrive, and a test that proves it. */
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import Card from '../common/Card';
import Fact from '../common/Fact';
import FieldError from '../common/FieldError';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';

export default function AlertsSection({ notifications: { status, isSilent, turnOn }, testAlert }) {
  const { t } = useSentences();
  const { outcome } = testAlert;

  return (
    <Section title={t('settings.alerts')}>
      <Card list>
        <Row
          icon={isSilent ? 'notifications-off-outline' : 'notifications-outline'}
          tone={isSilent ? 'warning' : undefined}
          title={t(`notifications.${status}.title`)}
          details={[t(`notifications.${status}.message`)]}
        />
        {status === 'denied' && (
          <Row
            title={t('notifications.openSettings')}
            accessory={<Icon name="open-outline" tone="muted" />}
            onPress={turnOn}
          />
        )}
      </Card>
      {status !== 'unavailable' && (
        <Button
          icon="paper-plane-outline"
          label={t('settings.test.send')}
          busy={testAlert.isBusy}
          onPress={testAlert.run}
        />
      )}
      {outcome === 'sent' ? (
        <Fact role="status" aria-live="polite" icon="checkmark-circle">
          {t('settings.test.sent')}
        </Fact>
      ) : (
        <FieldError error={outcome && `settings.test.${outcome}`} />
      )}
    </Section>
  );
}
