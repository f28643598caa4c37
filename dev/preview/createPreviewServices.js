import { browserFiles } from './browserFiles';
import { browserPicker } from './browserPicker';
import { createBrowserSharing } from './browserSharing';
import { createFakeAppIcons } from './FakeAppIcons';
import { createFakeLinks } from './FakeLinks';
import { createFakeNotifications } from './FakeNotifications';
import { installPreviewStyles } from './previewStyles';

/** Prepares the page and returns stand-ins for the device services that a browser lacks. */
export function createPreviewServices() {
  installPreviewStyles();
  return {
    picker: browserPicker,
    files: browserFiles,
    sharing: createBrowserSharing(),
    notifications: createFakeNotifications(),
    appIcons: createFakeAppIcons(),
    links: createFakeLinks(),
  };
}
