import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { appIcons } from './appIcons';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { createNotifications } from './notifications';
import { picker } from './picker';
import { sharing } from './sharing';

// Stored in expo-sqlite's default directory, which the plugins in plugins/ exclude from backups.
const DATABASE_NAME = 'bothways.db';

/** Returns the phone's adapters, and keeps the splash screen visible until `splashScreen.hide()`. */
export function createDeviceServices() {
  SplashScreen.preventAutoHideAsync();
  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),
    createId: () => randomUUID(),
    appVersion: Constants.expoConfig.version,
    splashScreen: { hide: () => SplashScreen.hide() },
    picker,
    files,
    sharing,
    notifications: createNotifications(),
    appIcons,
    links,
    haptics,
  };
}
