import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { files } from '../../../services/device/files';
import {
  createFile,
  createInboxCopy,
  createTemporaryFile,
  resetFileSystem,
} from './memoryFileSystem';

const createPickerCopy = (content) => createFile(Paths.cache, 'DocumentPicker/copy.zip', content);

beforeEach(resetFileSystem);

describe('openFile', () => {
  test('reports the size in bytes', () => {
    const { uri } = createPickerCopy(Uint8Array.of(1, 2, 3));
    expect(files.openFile({ uri }).size).toBe(3);
  });

  test('continues each read where the previous one ended', () => {
    const file = files.openFile({ uri: createPickerCopy(Uint8Array.of(1, 2, 3)).uri });
    expect([...file.readBytes(2)]).toEqual([1, 2]);
    expect([...file.readBytes(2)]).toEqual([3]);
  });

  test('refuses a read after close', () => {
    const file = files.openFile({ uri: createPickerCopy(Uint8Array.of(1)).uri });
    file.close();
    expect(() => file.readBytes(1)).toThrow(/closed/);
  });
});

describe('deletePickedFile', () => {
  test('deletes the copy in the cache directory', async () => {
    const copy = createPickerCopy();
    await files.deletePickedFile({ uri: copy.uri });
    expect(copy.exists).toBe(false);
  });

  test('resolves when the copy is already deleted', async () => {
    const copy = createPickerCopy();
    copy.delete();
    await expect(files.deletePickedFile({ uri: copy.uri })).resolves.toBeUndefined();
  });

  test('keeps a file outside the cache directory', async () => {
    const original = createFile(Paths.document, 'export.zip');
    await files.deletePickedFile({ uri: original.uri });
    expect(original.exists).toBe(true);
  });

  test('keeps a file whose uri leaves the cache directory through `..`', async () => {
    const original = createFile(Paths.document, 'export.zip');
    await files.deletePickedFile({
      uri: `${Paths.cache.uri}DocumentPicker/../../document/export.zip`,
    });
    expect(original.exists).toBe(true);
  });
});

describe('deleteCachedFiles', () => {
  test.each(['DocumentPicker/copy.zip', 'ShareImages/card.png'])('deletes %s', async (filePath) => {
    const file = createFile(Paths.cache, filePath);
    await files.deleteCachedFiles();
    expect(file.exists).toBe(false);
  });

  test('deletes the inbox copy on iOS only', async () => {
    const inboxCopy = createInboxCopy();
    await files.deleteCachedFiles();
    expect(inboxCopy.exists).toBe(Platform.OS !== 'ios');
  });

  test('keeps the cache and temporary files of other libraries', async () => {
    const otherFiles = [createFile(Paths.cache, 'font.otf'), createTemporaryFile('other/data')];
    await files.deleteCachedFiles();
    expect(otherFiles.map((file) => file.exists)).toEqual([true, true]);
  });

  test('resolves when nothing is cached', async () => {
    await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
