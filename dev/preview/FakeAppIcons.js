import { DEFAULT_ICON_NAME } from '../../constants/appIcons';

/** In-memory stand-in for services/device/appIcons.js. */
export function createFakeAppIcons() {
  const appIcons = {
    currentIconName: DEFAULT_ICON_NAME,
    async setIcon(name) {
      appIcons.currentIconName = name;
    },
  };
  return appIcons;
}
