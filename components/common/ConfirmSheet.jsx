/** Asks before something that cannot be undone. */
import useSentences from '../../hooks/useSentences';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** `topic` is the sentence key that holds its `title`, `message` and `confirm`. */
export default function ConfirmSheet({ topic, visible, onConfirm, onClose }) {
  const { t } = useSentences();

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet visible={visible} title={t(`${topic}.title`)} onClose={onClose}>
      <Text tone="muted">{t(`${topic}.message`)}</Text>
      <Button tone="danger" label={t(`${topic}.confirm`)} onPress={confirm} />
      <Button tone="tinted" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
