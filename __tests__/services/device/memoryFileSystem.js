// Helpers for the in-memory expo-file-system that jest-expo provides.
import { Directory, File, Paths } from 'expo-file-system';

const getTemporaryDirectory = () => new Directory(Paths.cache, '../../tmp');

export function createFile(directory, relativePath, content = '') {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export const createTemporaryFile = (relativePath) =>
  createFile(getTemporaryDirectory(), relativePath);

/** Creates the copy that iOS makes of a picked file. */
export const createInboxCopy = () => createTemporaryFile('app.bothways-Inbox/export.zip');

export function resetFileSystem() {
  for (const directory of [Paths.cache, Paths.document, getTemporaryDirectory()]) {
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
  }
}
