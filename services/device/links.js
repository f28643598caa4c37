import { openSettings, openURL } from 'expo-linking';

export const links = {
  /** Rejects when no app can open `url`. The error message contains `url`; never log it. */
  openUrl: (url) => openURL(url),
  openSystemSettings: () => openSettings(),
};
