import { registerRootComponent } from 'expo';
import { createDevServices } from './createDevServices';
import DevApp from './DevApp';

const services = createDevServices();

// The e2e flows and the browser console reach the stand-ins here.
globalThis.devServices = services;

registerRootComponent(() => <DevApp services={services} />);
