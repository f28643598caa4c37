import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '../constants/premium';
import { MS_PER_DAY } from '../constants/time';
import { sleep } from '../utils/sleep';

export const FAKE_PRODUCTS = [
  { id: YEARLY_PRODUCT_ID, displayPrice: '$19.99' },
  { id: MONTHLY_PRODUCT_ID, displayPrice: '$2.99' },
];

const DURATIONS_IN_DAYS = { [YEARLY_PRODUCT_ID]: 365, [MONTHLY_PRODUCT_ID]: 30 };
const NO_ENTITLEMENT = { isPremium: false, productId: null, expiresAt: null };

const DEFAULT_SETTINGS = {
  products: FAKE_PRODUCTS,
  /** 'success', 'cancel', 'failure' or 'offline'. */
  outcome: 'success',
  delayMs: 0,
  productId: YEARLY_PRODUCT_ID,
  /** The end of the store account's subscription, as an ISO datetime; null without one. */
  expiresAt: null,
};

export function getDateInDays(dayCount) {
  return new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
}

/**
 * A BillingService in memory. `configure(changes)` alters its settings, and `onChange` receives
 * them after every change, a purchase included.
 */
export function createFakeBilling(initialSettings, onChange) {
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };

  function configure(changes) {
    settings = { ...settings, ...changes };
    onChange?.(settings);
  }

  async function reachStore() {
    if (settings.delayMs > 0) await sleep(settings.delayMs);
    if (settings.outcome === 'offline') throw new Error("FakeBilling outcome is 'offline'");
  }

  function readEntitlement() {
    const { productId, expiresAt } = settings;
    const isActive = expiresAt !== null && Date.parse(expiresAt) > Date.now();
    return isActive ? { isPremium: true, productId, expiresAt } : NO_ENTITLEMENT;
  }

  async function getEntitlement() {
    await reachStore();
    return readEntitlement();
  }

  return {
    getSettings: () => settings,
    configure,

    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      await reachStore();
      return settings.products;
    },

    async purchase(productId) {
      await reachStore();
      if (settings.outcome === 'cancel') return { status: 'cancelled' };
      if (settings.outcome === 'failure') return { status: 'declined' };
      configure({ productId, expiresAt: getDateInDays(DURATIONS_IN_DAYS[productId]) });
      return { status: 'purchased', entitlement: readEntitlement() };
    },
  };
}
