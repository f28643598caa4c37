import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** expo-document-picker copies each picked file here and never deletes it. */
export const getPickerDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

export const getShareDirectory = () => new Directory(Paths.cache, 'ShareImages');

/** `delete()` throws for a missing File or Directory. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/**
 * iOS hands a picked file over as a copy in `tmp/<bundle identifier>-Inbox` of the app's own
 * container. expo-document-picker copies that again and leaves the first copy behind.
 */
export async function deleteInboxCopies() {
  if (Platform.OS !== 'ios') return;
  const temporaryDirectory = new Directory(Paths.cache, '../../tmp');
  temporaryDirectory
    .list()
    .filter((entry) => entry.name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list())
    .forEach((copy) => copy.delete());
}
