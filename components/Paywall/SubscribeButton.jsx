/** Subscribe, once the store has named its price; otherwise why Pro cannot be bought now. */
import useSentences from '../../hooks/useSentences';
import Banner from '../common/Banner';
import Button from '../common/Button';

export default function SubscribeButton({ price, subscribe }) {
  const { t } = useSentences();

  if (price.status === 'unavailable') {
    return <Banner tone="warning" icon="card-outline" title={t('purchase.unavailable')} />;
  }
  if (price.status === 'failed') {
    const retry = { label: t('common.tryAgain'), onPress: price.retry };
    return (
      <Banner tone="warning" icon="card-outline" title={t('paywall.noPrice')} actions={[retry]} />
    );
  }
  return (
    <Button
      label={t('paywall.subscribe')}
      busy={price.status === 'loading' || subscribe.isBusy}
      onPress={subscribe.run}
    />
  );
}
