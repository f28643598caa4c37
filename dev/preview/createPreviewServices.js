import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { createBrowserSharing } from './browserSharing';
import { createFakeAppIcons } from './FakeAppIcons';
import { createFakeLinks } from './FakeLinks';
import { createFakeNotifications } from './FakeNotifications';
import { installHiddenScreenStyle } from './hiddenScreenStyle';

/** Prepares the page and returns stand-ins for the device services that a browser lacks. */
export function createPreviewServices() {
  installHiddenScreenStyle();
  return {
    picker: browserPicker,
    files: browserFiles,
    sharing: createBrowserSharing(),
    notifications: createFakeNotifications(),
    appIcons: createFakeAppIcons(),
    links: createFakeLinks(),
  };
}
