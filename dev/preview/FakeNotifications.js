/** In-memory stand-in for services/device/notifications.js. */
export function createFakeNotifications() {
  const notifications = {
    settings: { isPermissionGranted: true, shouldFailScheduling: false },
    pendingReminders: [],

    hasPermission: async () => notifications.settings.isPermissionGranted,
    requestPermission: async () => notifications.settings.isPermissionGranted,

    async scheduleReminder({ date, title, body }) {
      if (notifications.settings.shouldFailScheduling) {
        throw new Error('scheduleReminder failed because settings.shouldFailScheduling is true');
      }
      notifications.pendingReminders = [{ date, title, body }];
    },

    async cancelReminder() {
      notifications.pendingReminders = [];
    },

    getReminderDate: async () => notifications.pendingReminders[0]?.date ?? null,
  };
  return notifications;
}
