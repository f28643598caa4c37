/**
 * The app's only interface to a store. Every method rejects when the store cannot be reached.
 * Timeouts, caching and the offline grace period belong to entitlementService, not here.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Product[]>} getProducts One product per key of PLAN_LABELS.
 * @property {(productId: string) => Promise<PurchaseResult>} purchase Shows the store's sheet.
 * @property {() => Promise<StoreEntitlement>} restore Synchronizes past purchases; may prompt.
 * @property {() => Promise<StoreEntitlement>} getEntitlement Never prompts.
 *
 * @typedef {object} Product
 * @property {string} id
 * @property {string} displayPrice Formatted by the store, in the user's currency.
 *
 * @typedef {object} PurchaseResult
 * @property {'purchased' | 'cancelled' | 'declined'} status
 * @property {StoreEntitlement} [entitlement] Present when `status` is 'purchased'.
 *
 * @typedef {object} StoreEntitlement
 * @property {boolean} isPremium False once the subscription has expired or been refunded.
 * @property {string | null} productId
 * @property {string | null} expiresAt ISO datetime.
 */

async function rejectAsUnavailable() {
  throw new Error('no store billing implementation is configured');
}

/**
 * The production BillingService while no store is integrated. It grants nothing.
 *
 * @returns {BillingService}
 */
export function createUnavailableBilling() {
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
  };
}
