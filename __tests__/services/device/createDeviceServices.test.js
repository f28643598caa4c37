import { openSettings, openURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceServices } from '../../../services/device/createDeviceServices';

jest.mock('expo-alternate-app-icons', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

beforeEach(() => jest.resetAllMocks());

test('keeps the splash screen visible', () => {
  createDeviceServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createDeviceServices().splashScreen.hide();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('opens the database in the default directory, which is excluded from backups', async () => {
  await createDeviceServices().openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('bothways.db');
});

test('reports the version of the app configuration', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('hands a URL to the system', async () => {
  await createDeviceServices().links.openUrl('https://example.com/');
  expect(openURL).toHaveBeenCalledWith('https://example.com/');
});

test('opens the system settings', async () => {
  await createDeviceServices().links.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});
