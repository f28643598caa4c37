import { MS_PER_DAY } from '../constants/time';
import { createSerialQueue } from '../utils/serialQueue';

const OVERDUE_DELAY_MS = MS_PER_DAY;

// A lock screen shows this text, so it holds no username.
const REMINDER_TEXT = {
  title: 'Time for a fresh export',
  body: 'Import a new ZIP to see what changed since last time.',
};

export function createReminderService({ notifications }) {
  const enqueue = createSerialQueue();

  async function getReminderDate(lastImportedAt, reminderDays) {
    const dueTime = Date.parse(lastImportedAt) + reminderDays * MS_PER_DAY;
    if (dueTime > Date.now()) return new Date(dueTime);

    // An overdue reminder that is already pending keeps its date. Otherwise each launch would
    // postpone it, and it would never fire for someone who opens the app daily.
    const overdueDate = new Date(Date.now() + OVERDUE_DELAY_MS);
    const pendingDate = await notifications.getReminderDate();
    const isPendingSooner = pendingDate > Date.now() && pendingDate < overdueDate;
    return isPendingSooner ? pendingDate : overdueDate;
  }

  async function applyReminder({ isEnabled, reminderDays, lastImportedAt }) {
    const isDenied = isEnabled && !(await notifications.hasPermission());
    if (!isEnabled || isDenied || lastImportedAt === null) {
      await notifications.cancelReminder();
      return { status: isDenied ? 'denied' : 'none' };
    }
    const date = await getReminderDate(lastImportedAt, reminderDays);
    await notifications.scheduleReminder({ date, ...REMINDER_TEXT });
    return { status: 'scheduled', date };
  }

  return {
    /**
     * Makes the one pending notification match `{ isEnabled, reminderDays, lastImportedAt }`.
     * Never rejects: `status` is 'scheduled' (with `date`), 'none', 'denied' or 'failed'.
     */
    syncReminder: (options) =>
      enqueue(() => applyReminder(options)).catch(() => ({ status: 'failed' })),
  };
}
