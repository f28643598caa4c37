import { getDocumentAsync } from 'expo-document-picker';
import { deleteInboxCopies } from './cacheDirectories';

// Android's document providers label a ZIP with any of these.
export const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const picker = {
  /**
   * Resolves to `{ name, uri }`, where `uri` is the app's own copy, or to null when the user
   * cancels. Rejects when the system cannot provide the file.
   */
  async pickFile() {
    try {
      // Without the copy, Android returns the user's own file, which may not be seekable.
      const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      return { name, uri };
    } finally {
      // A failure here must not fail the pick; files.deleteCachedFiles() retries at launch.
      await Promise.allSettled([deleteInboxCopies()]);
    }
  },
};
