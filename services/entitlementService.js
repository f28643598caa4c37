import { STORE_TIMEOUT_MS } from '../constants/premium';
import { MS_PER_DAY } from '../constants/time';
import { getCachedEntitlement, saveEntitlement } from '../database/entitlement';
import { getNextCheckTime, isEntitlementActive } from '../utils/entitlement';
import { withTimeout } from '../utils/withTimeout';

// setTimeout overflows beyond 24.8 days, so a distant check is reached in shorter steps.
const MAX_TIMER_DELAY_MS = MS_PER_DAY;

/** Owns the entitlement: its cache, its expiry, and every request to `billing`. */
export async function createEntitlementService({ database, billing }) {
  const listeners = new Set();
  let state;
  let checkTimer;
  let answerCount = 0;

  function setEntitlement(entitlement) {
    state = { entitlement, isPremium: isEntitlementActive(entitlement, Date.now()) };
    scheduleCheck();
    listeners.forEach((listener) => listener());
  }

  function scheduleCheck() {
    clearTimeout(checkTimer);
    if (!state.isPremium || listeners.size === 0) return;
    const delayMs = getNextCheckTime(state.entitlement, Date.now()) - Date.now();
    checkTimer = setTimeout(refresh, Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  function acceptStoreAnswer(storeEntitlement) {
    const entitlement = { ...storeEntitlement, lastCheckedAt: new Date().toISOString() };
    answerCount += 1;
    setEntitlement(entitlement);
    // A full disk must not withhold a paid purchase; the next refresh writes the cache again.
    saveEntitlement(database, entitlement).catch(() => {});
  }

  /** Re-evaluates the cache against the clock, then asks the store. Never rejects. */
  async function refresh() {
    setEntitlement(state.entitlement);
    const answerCountAtRequest = answerCount;
    const storeEntitlement = await billing.getEntitlement().catch(() => null);
    // An answer that a purchase overtook describes the time before that purchase.
    if (storeEntitlement && answerCount === answerCountAtRequest) {
      acceptStoreAnswer(storeEntitlement);
    }
  }

  async function requestPurchase(productId) {
    const { status, entitlement } = await billing.purchase(productId);
    if (status === 'purchased') acceptStoreAnswer(entitlement);
    return status;
  }

  async function requestRestore() {
    acceptStoreAnswer(await billing.restore());
    return state.isPremium ? 'restored' : 'nothingToRestore';
  }

  // The request outlives the timeout, so a late purchase still unlocks Premium.
  const waitForOutcome = (request) =>
    withTimeout(request, STORE_TIMEOUT_MS).catch(() => 'unavailable');

  async function getProducts() {
    const products = await withTimeout(billing.getProducts(), STORE_TIMEOUT_MS);
    if (products.length === 0) throw new Error('the store returned no products');
    return products;
  }

  setEntitlement(await getCachedEntitlement(database));

  return {
    /** Returns `{ entitlement, isPremium }`. */
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      scheduleCheck();
      return () => {
        listeners.delete(listener);
        scheduleCheck();
      };
    },
    refresh,
    getProducts,
    /** Resolves to 'purchased', 'cancelled', 'declined' or 'unavailable'. */
    purchase: (productId) => waitForOutcome(requestPurchase(productId)),
    /** Resolves to 'restored', 'nothingToRestore' or 'unavailable'. */
    restore: () => waitForOutcome(requestRestore()),
  };
}
