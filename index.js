import { registerRootComponent } from 'expo';
import App from './App';
import { createHouseAds } from './components/ads/AdsService';
import { createUnavailableBilling } from './services/BillingService';
import { createDeviceServices } from './services/device/createDeviceServices';

const services = {
  ...createDeviceServices(),
  billing: createUnavailableBilling(),
  ads: createHouseAds(),
};

registerRootComponent(() => <App services={services} />);
