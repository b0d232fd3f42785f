/**
 * How Pro is sold. Plekje takes no billing library: a publisher hands `App` their own, and holds it
 * to `__tests__/app/contracts/billing.js`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<string>} getPrice the monthly price, as the store formats it
 * @property {() => Promise<'purchased' | 'cancelled'>} subscribe rejects when the purchase fails
 * @property {() => Promise<boolean>} restore false with nothing to restore; rejects when it fails
 * @property {(handler: (entitlement: Entitlement) => void) => () => void} onEntitlementChange
 *   reports the current entitlement as soon as it is known, and a new one before `subscribe` or
 *   `restore` resolves; returns its unsubscribe
 *
 * @typedef {object} Entitlement
 * @property {'free' | 'pro'} plan
 * @property {string | null} expiresAt the end of the paid period, as an ISO instant
 * @property {boolean} renews
 */
export {};
