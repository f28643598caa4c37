import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { MS_PER_DAY } from '../../../constants/time';
import { createNotifications } from '../../../services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

const createReminder = (dayCount) => ({
  date: new Date(Date.now() + dayCount * MS_PER_DAY),
  title: 'Title',
  body: 'Body',
});

let notifications;
let requestsById;

beforeEach(() => {
  jest.resetAllMocks();
  requestsById = new Map();
  Notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) => channel);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    requestsById.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    requestsById.delete(identifier),
  );
  // The trigger is omitted because iOS does not report its date.
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...requestsById.values()].map(({ identifier, content }) => ({ identifier, content })),
  );
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    [GRANTED, true],
    [DENIED, false],
    [{ status: 'undetermined', granted: false }, false],
    [{ status: 'denied', granted: true }, false],
  ])('hasPermission maps %j to %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifications.hasPermission()).toBe(expected);
  });

  test.each([
    [GRANTED, true],
    [DENIED, false],
  ])('requestPermission maps %j to %s', async (response, expected) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response);
    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('creates the channel before the prompt, on Android only', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });
    await notifications.requestPermission();
    expect(channelCountAtPrompt).toBe(IS_ANDROID ? 1 : 0);
  });

  test('treats a blocked Android channel as no permission', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await notifications.hasPermission()).toBe(!IS_ANDROID);
  });
});

describe('reminder', () => {
  test('is scheduled with its text and a date trigger', async () => {
    const { date, title, body } = createReminder(30);
    await notifications.scheduleReminder({ date, title, body });
    expect([...requestsById.values()]).toMatchObject([
      { content: { title, body }, trigger: { type: 'date', date, channelId: 'reminders' } },
    ]);
  });

  test('replaces the earlier reminder', async () => {
    const laterReminder = createReminder(60);
    await notifications.scheduleReminder(createReminder(14));
    await notifications.scheduleReminder(laterReminder);
    expect([...requestsById.values()]).toMatchObject([{ trigger: { date: laterReminder.date } }]);
  });

  test('is rejected with a past date', async () => {
    await expect(notifications.scheduleReminder(createReminder(-1))).rejects.toThrow(RangeError);
  });

  test('reports its date after a restart', async () => {
    const reminder = createReminder(30);
    await notifications.scheduleReminder(reminder);
    expect(await createNotifications().getReminderDate()).toEqual(reminder.date);
  });

  test('has no date after it is cancelled', async () => {
    await notifications.scheduleReminder(createReminder(30));
    await notifications.cancelReminder();
    expect(await notifications.getReminderDate()).toBeNull();
  });

  test('shows while the app is open', async () => {
    await notifications.hasPermission();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});
