import { createFakeNotifications } from '../../dev/preview/FakeNotifications';
import { createReminderService } from '../../services/reminderService';
import { createGate } from '../support/createGate';
import { addDays, installFakeClock, START_TIME } from '../support/fakeClock';

let notifications;
let reminderService;

beforeEach(() => {
  installFakeClock();
  notifications = createFakeNotifications();
  reminderService = createReminderService({ notifications });
});

const syncReminder = (changes) =>
  reminderService.syncReminder({
    isEnabled: true,
    reminderDays: 30,
    lastImportedAt: new Date(START_TIME).toISOString(),
    ...changes,
  });

test.each([14, 30, 60])('schedules %i days after the last import', async (reminderDays) => {
  jest.setSystemTime(addDays(START_TIME, 5));
  await syncReminder({ reminderDays });
  expect(await notifications.getReminderDate()).toEqual(addDays(START_TIME, reminderDays));
});

describe('an overdue reminder', () => {
  beforeEach(async () => {
    jest.setSystemTime(addDays(START_TIME, 30));
    await syncReminder();
  });

  test('is scheduled for 24 hours from now', async () => {
    expect(await notifications.getReminderDate()).toEqual(addDays(START_TIME, 31));
  });

  test('is not postponed by another sync', async () => {
    jest.setSystemTime(addDays(START_TIME, 30.5));
    await syncReminder();
    expect(await notifications.getReminderDate()).toEqual(addDays(START_TIME, 31));
  });
});

test('a shorter interval that is overdue replaces the distant pending date', async () => {
  jest.setSystemTime(addDays(START_TIME, 20));
  await syncReminder({ reminderDays: 60 });
  await syncReminder({ reminderDays: 14 });
  expect(await notifications.getReminderDate()).toEqual(addDays(START_TIME, 21));
});

test('a cancellation is not overtaken by a slow earlier sync', async () => {
  const gate = createGate();
  notifications.hasPermission = () => gate.promise.then(() => true);
  const syncs = [syncReminder(), syncReminder({ isEnabled: false })];
  gate.open();
  await Promise.all(syncs);
  expect(notifications.pendingReminders).toEqual([]);
});

test("a scheduling failure resolves to 'failed' and does not block the next sync", async () => {
  notifications.settings.shouldFailScheduling = true;
  expect(await syncReminder()).toEqual({ status: 'failed' });
  notifications.settings.shouldFailScheduling = false;
  expect(await syncReminder()).toMatchObject({ status: 'scheduled' });
});
