import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { picker } from '../../../services/device/picker';
import { createInboxCopy, resetFileSystem } from './memoryFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PICKED_FILE = { name: 'export.zip', uri: 'file:///cache/DocumentPicker/copy.zip' };

beforeEach(() => {
  resetFileSystem();
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...PICKED_FILE, size: 3 }] });
});

test('resolves to the name and uri of the picked file', async () => {
  expect(await picker.pickFile()).toEqual(PICKED_FILE);
});

test('requests a copy in the cache directory', async () => {
  await picker.pickFile();
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(true);
});

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickFile()).toBeNull();
});

test('rejects when the system cannot provide the file', async () => {
  getDocumentAsync.mockRejectedValue(new Error('copy failed'));
  await expect(picker.pickFile()).rejects.toThrow('copy failed');
});

test('deletes the inbox copy on iOS only', async () => {
  const inboxCopy = createInboxCopy();
  await picker.pickFile();
  expect(inboxCopy.exists).toBe(Platform.OS !== 'ios');
});

test('resolves to the picked file when the inbox cannot be listed', async () => {
  const temporaryDirectory = createInboxCopy().parentDirectory.parentDirectory;
  temporaryDirectory.delete();
  expect(await picker.pickFile()).toEqual(PICKED_FILE);
});
