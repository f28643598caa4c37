import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createHouseAds } from '../components/ads/AdsService';
import { createDeviceServices } from '../services/device/createDeviceServices';
import { createFakeAds } from './FakeAds';
import { createFakeBilling } from './FakeBilling';
import { createPreviewServices } from './preview/createPreviewServices';
import { createSampleFeed } from './sampleFeed';

const IS_BROWSER = Platform.OS === 'web';
const BILLING_SETTINGS_KEY = 'fakeBillingSettings';

// A store remembers a purchase, so the fake's settings survive a reload.
const storage = IS_BROWSER
  ? localStorage
  : {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
    };

export const AD_SERVICES = {
  fake: createFakeAds(),
  production: createHouseAds(),
  failing: createFakeAds({ shouldFail: true }),
};

/** Returns the real device services with the fakes, and in a browser the preview's stand-ins. */
export function createDevServices() {
  const platformServices = {
    ...createDeviceServices(),
    ...(IS_BROWSER && createPreviewServices()),
  };
  return {
    ...platformServices,
    ...createSampleFeed(platformServices),
    billing: createFakeBilling(JSON.parse(storage.getItem(BILLING_SETTINGS_KEY)), (settings) =>
      storage.setItem(BILLING_SETTINGS_KEY, JSON.stringify(settings)),
    ),
    ads: AD_SERVICES.fake,
  };
}
