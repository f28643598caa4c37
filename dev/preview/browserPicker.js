import { getDocumentAsync } from 'expo-document-picker';
import { ZIP_MIME_TYPES } from '../../services/device/picker';

export const browserPicker = {
  /** Resolves to `{ name, file }`, where `file` is a Blob, or to null when the user cancels. */
  async pickFile() {
    const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, base64: false });
    if (result.canceled) return null;
    const [{ name, file, uri }] = result.assets;
    URL.revokeObjectURL(uri);
    return { name, file };
  },
};
