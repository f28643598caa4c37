import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { DEFAULT_ICON_NAME } from '../../constants/appIcons';

export const appIcons = {
  /**
   * `name` is a name from APP_ICONS. iOS announces a switch with an alert, and Android may close
   * the app, so store the setting first. A second switch in one run on Android relies on
   * patches/expo-alternate-app-icons+8.0.0.patch.
   */
  async setIcon(name) {
    const alternateName = name === DEFAULT_ICON_NAME ? null : name;
    if (getAppIconName() !== alternateName) await setAlternateAppIcon(alternateName);
  },
};
