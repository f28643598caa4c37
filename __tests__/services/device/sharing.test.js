import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '../../../services/device/sharing';
import { createFile, resetFileSystem } from './memoryFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const captureCard = () => sharing.captureImage({ current: {} }, { width: 1080, height: 1350 });

beforeEach(() => {
  resetFileSystem();
  captureRef.mockResolvedValue(btoa('image bytes'));
});

test('passes the size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await captureCard();
  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
  );
});

test('writes the decoded image to the returned uri', async () => {
  expect(await new File(await captureCard()).text()).toBe('image bytes');
});

test('stores the image in the cache directory under a fixed name', async () => {
  expect(await captureCard()).toBe(`${Paths.cache.uri}ShareImages/bothways-results.png`);
});

test('deletes older share images', async () => {
  const olderImage = createFile(Paths.cache, 'ShareImages/older.png');
  await captureCard();
  expect(olderImage.exists).toBe(false);
});

test('rejects when the view cannot be captured', async () => {
  captureRef.mockRejectedValue(new Error('no view'));
  await expect(captureCard()).rejects.toThrow('no view');
});

test('shares the uri as a PNG', async () => {
  await sharing.shareImage('file:///card.png');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///card.png', { mimeType: 'image/png' });
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no activity'));
  await expect(sharing.shareImage('file:///card.png')).rejects.toThrow('no activity');
});
