const { version } = require('./package.json');

const APPLICATION_ID = 'app.bothways';

const getIosIcon = (name) => `./assets/icons/ios/${name}.png`;

const getAdaptiveIcon = (name) => ({
  foregroundImage: `./assets/icons/android/${name}Foreground.png`,
  backgroundImage: `./assets/icons/android/${name}Background.png`,
  monochromeImage: './assets/icons/android/Monochrome.png',
});

const ALTERNATE_ICONS = ['Daylight', 'Indigo', 'Lagoon'].map((name) => ({
  name,
  ios: getIosIcon(name),
  android: getAdaptiveIcon(name),
}));

module.exports = {
  name: 'Bothways',
  slug: 'bothways',
  scheme: 'bothways',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getIosIcon('Default'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: getAdaptiveIcon('Default'),
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  // Mods run in reverse order, so a plugin that corrects a library's output is listed before it.
  plugins: [
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
    './plugins/withoutPushEntitlement',
    ['./plugins/withOpaqueAlternateIcons', ALTERNATE_ICONS],
    ['expo-notifications', { icon: './assets/icons/android/Notification.png', color: '#07707C' }],
    // A build from Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash/Light.png',
        imageWidth: 144,
        backgroundColor: '#F2F4F8',
        dark: { image: './assets/splash/Dark.png', backgroundColor: '#0E1116' },
      },
    ],
    ['expo-alternate-app-icons', ALTERNATE_ICONS],
  ],
};
