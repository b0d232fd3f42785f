/** What the server keeps and for how long, and the way to erase it. */
import { GONE_SLOT_DAYS, IDLE_DEVICE_DAYS } from '../../domain/limits';
import useSentences from '../../hooks/useSentences';
import Card from '../common/Card';
import Row from '../common/Row';
import Section from '../common/Section';

export default function DataSection({ onDelete }) {
  const { t } = useSentences();
  const days = { matchDays: GONE_SLOT_DAYS, idleDays: IDLE_DEVICE_DAYS };
  return (
    <Section title={t('settings.data')}>
      <Card list>
        <Row title={t('settings.keptTitle')} details={[t('settings.kept')]} />
        <Row title={t('settings.keptForTitle')} details={[t('settings.keptFor', days)]} />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAll')}
          onPress={onDelete}
        />
      </Card>
    </Section>
  );
}
