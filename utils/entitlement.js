import { OFFLINE_GRACE_PERIOD_MS } from '../constants/premium';

// An entitlement without `expiresAt` is trusted from the store's last confirmation.
const getExpiryTime = ({ expiresAt, lastCheckedAt }) => Date.parse(expiresAt ?? lastCheckedAt);

/** Returns true while `entitlement` is unexpired or within OFFLINE_GRACE_PERIOD_MS of expiry. */
export function isEntitlementActive(entitlement, now) {
  if (!entitlement?.isPremium) return false;
  return now <= getExpiryTime(entitlement) + OFFLINE_GRACE_PERIOD_MS;
}

/** Returns when an active `entitlement` next needs checking: at expiry, then after the grace. */
export function getNextCheckTime(entitlement, now) {
  const expiryTime = getExpiryTime(entitlement);
  return now < expiryTime ? expiryTime : expiryTime + OFFLINE_GRACE_PERIOD_MS + 1;
}
