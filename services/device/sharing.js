import { EncodingType, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { deleteIfExists, getShareDirectory } from './cacheDirectories';

export const SHARE_IMAGE_FILE_NAME = 'bothways-results.png';

export const sharing = {
  /** Renders `viewRef` to a PNG of `width` × `height` pixels and resolves to its file URI. */
  async captureImage(viewRef, { width, height }) {
    // view-shot takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // A 'tmpfile' result has a random name and can lie outside the cache directory.
    const base64Image = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });

    const directory = getShareDirectory();
    deleteIfExists(directory);
    directory.create();
    const file = new File(directory, SHARE_IMAGE_FILE_NAME);
    file.write(base64Image, { encoding: EncodingType.Base64 });
    return file.uri;
  },

  /**
   * Resolves when the share sheet closes, whether or not the user shared. The file is kept,
   * because on Android the receiving app reads it after that.
   */
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
};
