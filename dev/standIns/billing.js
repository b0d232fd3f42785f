import { createEmitter } from './emitter.js';
import { createMemory } from './memory.js';

export const PRICE = '€4.99';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const FREE = { plan: 'free', expiresAt: null, renews: false };

const monthOfPro = () => ({
  plan: 'pro',
  expiresAt: new Date(Date.now() + MONTH_MS).toISOString(),
  renews: true,
});

/**
 * A Billing for the app, and the controls that play the store's part.
 * @param {object} [phone]
 * @param {ReturnType<typeof createMemory>} [phone.memory]
 */
export function createBillingStandIn({ memory = createMemory() } = {}) {
  memory.write({ entitlement: FREE, subscribed: false, purchase: 'succeeds', ...memory.read() });

  const changes = createEmitter();

  function setSubscribed(subscribed) {
    const entitlement = subscribed ? monthOfPro() : FREE;
    memory.write({ subscribed, entitlement });
    changes.emit(entitlement);
  }

  // A store renews while the app is closed.
  if (Date.parse(memory.read().entitlement.expiresAt) < Date.now()) setSubscribed(true);

  const billing = {
    getPrice: async () => PRICE,
    async subscribe() {
      const { purchase } = memory.read();
      memory.write({ purchase: 'succeeds' });
      if (purchase === 'fails') throw new Error('The stand-in store declined the payment.');
      if (purchase === 'cancelled') return 'cancelled';
      setSubscribed(true);
      return 'purchased';
    },
    async restore() {
      const { subscribed } = memory.read();
      setSubscribed(subscribed);
      return subscribed;
    },
    onEntitlementChange(handler) {
      handler(memory.read().entitlement);
      return changes.on(handler);
    },
  };

  const controls = {
    /** @param {'succeeds' | 'fails' | 'cancelled'} purchase how the next one ends, and only that one */
    setNextPurchase: (purchase) => memory.write({ purchase }),
    /** Pro was bought on another phone: this one stays on Free until it restores. */
    subscribeElsewhere: () => memory.write({ subscribed: true }),
    endPro: () => setSubscribed(false),
    /** The app was killed, so it could not unsubscribe. */
    forgetApp: changes.clear,
  };

  return { billing, controls };
}
