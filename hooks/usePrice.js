/** Pro's price, fetched from the store. */
import { useEffect, useState } from 'react';
import { withDeadline } from '../services/guards';
import useServices from './useServices';

const PRICE_DEADLINE_MS = 10_000;

/** @returns {{ status: 'unavailable' | 'loading' | 'failed' | 'ready', text?: string, retry: () => void }} */
export default function usePrice() {
  const { billing } = useServices();
  const [price, setPrice] = useState({ status: billing ? 'loading' : 'unavailable' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    withDeadline(PRICE_DEADLINE_MS, () => billing.getPrice()).then(
      (text) => setPrice({ status: 'ready', text }),
      () => setPrice({ status: 'failed' }),
    );
  }, [billing, isLoading]);

  return { ...price, retry: () => setPrice({ status: 'loading' }) };
}
