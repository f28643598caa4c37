import { File, FileMode, Paths } from 'expo-file-system';
import {
  deleteIfExists,
  deleteInboxCopies,
  getPickerDirectory,
  getShareDirectory,
} from './cacheDirectories';

export const files = {
  /** Opens `pickedFile` for sequential reads. `readBytes` is synchronous. */
  openFile(pickedFile) {
    const handle = new File(pickedFile.uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      readBytes: (length) => handle.readBytes(length),
      close: () => handle.close(),
    };
  },

  /**
   * Deletes the app's copy of `pickedFile`. Only the last segment of `uri` is used, so no value of
   * it can address the user's original.
   */
  async deletePickedFile(pickedFile) {
    deleteIfExists(new File(getPickerDirectory(), Paths.basename(pickedFile.uri)));
  },

  /** Deletes every copy of a picked file and every share image. */
  async deleteCachedFiles() {
    deleteIfExists(getPickerDirectory());
    deleteIfExists(getShareDirectory());
    await deleteInboxCopies();
  },
};
