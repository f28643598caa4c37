import { captureRef } from 'react-native-view-shot';
import { SHARE_IMAGE_FILE_NAME } from '../../services/device/sharing';

/** Captures the card as the phone does, and downloads the PNG in place of the share sheet. */
export function createBrowserSharing() {
  const sharing = {
    settings: { shouldFail: false },

    captureImage: (viewRef, { width, height }) =>
      captureRef(viewRef, { format: 'png', result: 'data-uri', width, height }),

    async shareImage(uri) {
      if (sharing.settings.shouldFail) {
        throw new Error('shareImage failed because settings.shouldFail is true');
      }
      const link = document.createElement('a');
      link.href = uri;
      link.download = SHARE_IMAGE_FILE_NAME;
      link.click();
    },
  };
  return sharing;
}
