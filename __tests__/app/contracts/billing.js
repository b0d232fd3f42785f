import { deviceSchema, findErrors } from '../../../domain/schemas';
import { flushEvents } from './flushEvents';

/**
 * Declares the contract tests for a Billing implementation.
 * @param {string} name
 * @param {() => { billing: import('../../../services/billing').Billing, controls: object }} createBilling
 *   returns billing for an account without a subscription. `controls` simulates the app store:
 *   `setNextPurchase('fails' | 'cancelled')`, `subscribeElsewhere()` and `endPro()`
 */
export function describeBilling(name, createBilling) {
  describe(`${name} as a Billing`, () => {
    let billing, controls, entitlement, unsubscribe;

    beforeEach(async () => {
      ({ billing, controls } = await createBilling());
      entitlement = undefined;
      unsubscribe = billing.onEntitlementChange((reported) => {
        entitlement = reported;
      });
      await flushEvents();
    });

    it('returns a formatted price', async () => {
      expect(await billing.getPrice()).toMatch(/\d/);
    });

    it('reports the current entitlement to a new handler', () => {
      expect(entitlement).toEqual({ plan: 'free', expiresAt: null, renews: false });
    });

    it('reports Pro before subscribe() resolves', async () => {
      expect(await billing.subscribe()).toBe('purchased');
      expect(entitlement).toMatchObject({ plan: 'pro', renews: true });
    });

    it('reports expiresAt as a future instant that the API accepts', async () => {
      await billing.subscribe();
      expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(Date.now());
      expect(findErrors(deviceSchema, { planExpiresAt: entitlement.expiresAt })).toEqual({});
    });

    it('resolves a cancelled purchase and stays on Free', async () => {
      await controls.setNextPurchase('cancelled');
      expect(await billing.subscribe()).toBe('cancelled');
      expect(entitlement.plan).toBe('free');
    });

    it('rejects a failed purchase and stays on Free', async () => {
      await controls.setNextPurchase('fails');
      await expect(billing.subscribe()).rejects.toBeDefined();
      expect(entitlement.plan).toBe('free');
    });

    it('resolves restore() to false without a subscription', async () => {
      expect(await billing.restore()).toBe(false);
    });

    it('reports Pro before restore() resolves to true', async () => {
      await controls.subscribeElsewhere();
      expect(await billing.restore()).toBe(true);
      expect(entitlement.plan).toBe('pro');
    });

    it('reports Free when the subscription ends', async () => {
      await billing.subscribe();
      await controls.endPro();
      await flushEvents();
      expect(entitlement.plan).toBe('free');
    });

    it('does not call an unsubscribed handler', async () => {
      unsubscribe();
      await billing.subscribe();
      await flushEvents();
      expect(entitlement.plan).toBe('free');
    });
  });
}
