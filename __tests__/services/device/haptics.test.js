import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from '../../../services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe.each([
  { methodName: 'playImpact', playFeedback: impactAsync, feedbackType: 'light' },
  { methodName: 'playSuccess', playFeedback: notificationAsync, feedbackType: 'success' },
  { methodName: 'playError', playFeedback: notificationAsync, feedbackType: 'error' },
])('$methodName', ({ methodName, playFeedback, feedbackType }) => {
  test(`plays ${feedbackType} feedback`, async () => {
    playFeedback.mockResolvedValue();
    await haptics[methodName]();
    expect(playFeedback).toHaveBeenLastCalledWith(feedbackType);
  });

  test('resolves when the device has no haptics', async () => {
    playFeedback.mockRejectedValue(new Error('unavailable'));
    await expect(haptics[methodName]()).resolves.toBeUndefined();
  });
});
