import { Platform } from 'react-native';

// Both platforms replace a pending notification that has the same identifier.
const REMINDER_ID = 'import-reminder';
const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createNotifications() {
  let library;

  // Importing expo-notifications has side effects, which an entry point that hands in another
  // implementation must not trigger.
  function loadLibrary() {
    if (!library) {
      library = require('expo-notifications');
      library.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    }
    return library;
  }

  /** Resolves to the Android channel, with the importance that the user set; to null on iOS. */
  async function ensureChannel() {
    if (Platform.OS !== 'android') return null;
    const { AndroidImportance, setNotificationChannelAsync } = loadLibrary();
    return setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Import reminders',
      importance: AndroidImportance.DEFAULT,
    });
  }

  async function checkPermission(readPermission) {
    // Android 13 shows the permission prompt only once a channel exists.
    const channel = await ensureChannel();
    // On Android 13 and later, `granted` ignores areNotificationsEnabled(); `status` does not.
    const { status } = await readPermission();
    const isChannelBlocked = channel?.importance === loadLibrary().AndroidImportance.NONE;
    return status === 'granted' && !isChannelBlocked;
  }

  return {
    hasPermission: () => checkPermission(() => loadLibrary().getPermissionsAsync()),

    requestPermission: () =>
      checkPermission(() =>
        loadLibrary().requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),

    /** Replaces the pending reminder. Rejects a past `date`, which Android would drop silently. */
    async scheduleReminder({ date, title, body }) {
      if (date.getTime() <= Date.now()) {
        throw new RangeError(`date ${date.toISOString()} is not in the future`);
      }
      await ensureChannel();
      const { SchedulableTriggerInputTypes, scheduleNotificationAsync } = loadLibrary();
      await scheduleNotificationAsync({
        identifier: REMINDER_ID,
        // iOS reports a date trigger back as a relative interval, so the date is kept in `data`.
        content: { title, body, sound: true, data: { scheduledFor: date.toISOString() } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },

    cancelReminder: () => loadLibrary().cancelScheduledNotificationAsync(REMINDER_ID),

    async getReminderDate() {
      const requests = await loadLibrary().getAllScheduledNotificationsAsync();
      const reminder = requests.find(({ identifier }) => identifier === REMINDER_ID);
      return reminder ? new Date(reminder.content.data.scheduledFor) : null;
    },
  };
}
