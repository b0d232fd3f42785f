/** After a booking: stop, or keep looking for an earlier day. A reminder about Pro may follow. */
import useSentences from '../../hooks/useSentences';
import Button from '../common/Button';
import PickerField from '../common/PickerField';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

function WhatNext({ bookedDay, earlierRange, today, Picker, onPickDay, onStop, onLookEarlier }) {
  const { t, say } = useSentences();
  return (
    <>
      <Text tone="muted">{t('booked.message')}</Text>
      <Button label={t('booked.stop')} onPress={onStop} />
      <Section title={t('booked.earlierTitle')}>
        <PickerField
          Picker={Picker}
          mode="date"
          label={t('booked.day')}
          value={bookedDay}
          min={today}
          onPick={onPickDay}
        />
        <Text aria-live="polite" variant="small" tone="muted">
          {earlierRange
            ? t('booked.earlierRange', { range: say.range(earlierRange) })
            : t('booked.nothingEarlier')}
        </Text>
        <Button
          tone="tinted"
          label={t('booked.lookEarlier')}
          disabled={!earlierRange}
          onPress={onLookEarlier}
        />
      </Section>
    </>
  );
}

function SubscriptionReminder({ onManageSubscription, onClose }) {
  const { t } = useSentences();
  return (
    <>
      <Text tone="muted">{t('booked.proMessage')}</Text>
      <Button label={t('settings.manage')} onPress={onManageSubscription} />
      <Button tone="tinted" label={t('common.done')} onPress={onClose} />
    </>
  );
}

export default function BookedSheet({ stage, ...props }) {
  const { t } = useSentences();
  if (stage === null) return null;
  const isReminder = stage === 'subscription';
  return (
    <Sheet
      visible
      title={t(isReminder ? 'booked.proTitle' : 'booked.title')}
      onClose={props.onClose}
    >
      {isReminder ? <SubscriptionReminder {...props} /> : <WhatNext {...props} />}
    </Sheet>
  );
}
