import PremiumBanner from './PremiumBanner';

/**
 * The app's only interface to an ad vendor. `Banner` receives two callbacks and no user data.
 *
 * @typedef {object} AdsService
 * @property {import('react').ComponentType<BannerProps>} Banner AD_BANNER_HEIGHT points tall.
 *
 * @typedef {object} BannerProps
 * @property {() => void} onLoadError Collapses the slot.
 * @property {() => void} onUpgrade Opens the Paywall.
 */

/**
 * The production AdsService while no vendor is integrated: the app's own banner for Premium.
 *
 * @returns {AdsService}
 */
export function createHouseAds() {
  return { Banner: PremiumBanner };
}
