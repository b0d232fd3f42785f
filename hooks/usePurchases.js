/** Subscribing and restoring, with a plain word on how each ended. */
import { showProblem, showToast } from '../services/toast';
import useSentences from './useSentences';
import useServices from './useServices';
import useTask from './useTask';

export default function usePurchases() {
  const { billing } = useServices();
  const { t } = useSentences();

  // No deadline: the person may be typing a password into the store, and can always leave the screen.
  async function report(transaction, failure) {
    try {
      showToast({ title: t(`purchase.${billing ? await transaction() : 'unavailable'}`) });
    } catch {
      showProblem(t(failure), t('purchase.remedy'));
    }
  }

  const restored = async () => ((await billing.restore()) ? 'restored' : 'nothingToRestore');

  return {
    subscribe: useTask(() => report(() => billing.subscribe(), 'purchase.failed')),
    restore: useTask(() => report(restored, 'purchase.restoreFailed')),
  };
}
