import { MS_PER_DAY } from './time';

export const FREE_ROW_LIMIT = 20;
export const FREE_HIDDEN_LIMIT = 5;

export const STORE_TIMEOUT_MS = 15_000;
export const OFFLINE_GRACE_PERIOD_MS = 3 * MS_PER_DAY;

export const YEARLY_PRODUCT_ID = 'bothways.premium.yearly';
export const MONTHLY_PRODUCT_ID = 'bothways.premium.monthly';

/** The wording of each store product. Prices come only from the store. */
export const PLAN_LABELS = {
  [YEARLY_PRODUCT_ID]: { name: 'Yearly', period: 'per year' },
  [MONTHLY_PRODUCT_ID]: { name: 'Monthly', period: 'per month' },
};

/** What the user reads after a store request, by its outcome. A cancellation has no message. */
export const STORE_MESSAGES = {
  unavailable: 'Store unavailable, try later',
  declined: 'The store declined the payment. Nothing has changed.',
  nothingToRestore: 'No purchase to restore on this store account.',
  restored: 'Premium is restored.',
};

export const REMINDER_INTERVALS_IN_DAYS = [14, 30, 60];
