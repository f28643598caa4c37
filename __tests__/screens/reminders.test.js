import { screen } from '@testing-library/react-native';
import { endSubscription, returnToForeground, startApp } from '../support/appLifecycle';
import { FEBRUARY_EXPORT, JANUARY_EXPORT } from '../support/exportFixtures';
import { addDays, START_TIME } from '../support/fakeClock';
import { getNonFollowerCount, queryButton, queryPaywall } from '../support/screenQueries';
import {
  deleteFromHistory,
  fireAndSettle,
  importExport,
  pressButton,
  selectOption,
} from '../support/userActions';

const getSwitch = () => screen.getByRole('switch', { name: 'Remind me to import' });
const setSwitch = (isOn) => fireAndSettle(getSwitch(), 'valueChange', isOn);
const getReminderDates = ({ notifications }) =>
  notifications.pendingReminders.map(({ date }) => date);

const startWithReminder = () =>
  startApp({ isPremium: true, exports: [JANUARY_EXPORT], settings: { reminderEnabled: true } });

describe('turning the reminder on', () => {
  async function turnReminderOn({ isPremium = true, isPermissionGranted = true } = {}) {
    const device = await startApp({ isPremium, exports: [JANUARY_EXPORT] });
    device.notifications.settings.isPermissionGranted = isPermissionGranted;
    await pressButton('Settings');
    await setSwitch(true);
    return device;
  }

  test('schedules it and shows its date', async () => {
    const device = await turnReminderOn();
    expect(getReminderDates(device)).toEqual([addDays(START_TIME, 30)]);
    expect(screen.getByText('Next reminder: Apr 9, 2026')).toBeOnTheScreen();
  });

  test('opens the Paywall for a free user', async () => {
    const device = await turnReminderOn({ isPremium: false });
    expect(queryPaywall()).toBeOnTheScreen();
    expect(getReminderDates(device)).toEqual([]);
  });

  test('leaves it off and links to the system settings when permission is denied', async () => {
    const device = await turnReminderOn({ isPermissionGranted: false });
    expect(getSwitch()).not.toBeChecked();
    await pressButton('Open system settings');
    expect(device.links.systemSettingsOpenCount).toBe(1);
  });

  test('drops that link once permission is granted', async () => {
    const device = await turnReminderOn({ isPermissionGranted: false });
    device.notifications.settings.isPermissionGranted = true;
    await returnToForeground();
    expect(queryButton('Open system settings')).toBeNull();
  });
});

describe('an enabled reminder', () => {
  test('follows a new interval', async () => {
    const device = await startWithReminder();
    await pressButton('Settings');
    await selectOption('14 days');
    expect(getReminderDates(device)).toEqual([addDays(START_TIME, 14)]);
  });

  test('is cancelled by the switch', async () => {
    const device = await startWithReminder();
    await pressButton('Settings');
    await setSwitch(false);
    expect(getReminderDates(device)).toEqual([]);
  });

  test('turns off when permission is revoked', async () => {
    const device = await startWithReminder();
    await pressButton('Settings');
    device.notifications.settings.isPermissionGranted = false;
    await returnToForeground();
    expect(getSwitch()).not.toBeChecked();
    expect(queryButton('Open system settings')).toBeOnTheScreen();
    expect(getReminderDates(device)).toEqual([]);
  });

  test('is cancelled at a lapse', async () => {
    const device = await startWithReminder();
    await endSubscription(device);
    expect(getReminderDates(device)).toEqual([]);
  });

  test('is cancelled when no import remains', async () => {
    const device = await startWithReminder();
    await pressButton('History');
    await deleteFromHistory(/^Jan 5, 2026/);
    expect(getReminderDates(device)).toEqual([]);
  });

  test('counts from the most recent import, even of an older file', async () => {
    const device = await startWithReminder();
    jest.setSystemTime(addDays(START_TIME, 10));
    await importExport(device, { ...FEBRUARY_EXPORT, exportedOn: '2025-12-01' });
    expect(getReminderDates(device)).toEqual([addDays(START_TIME, 40)]);
  });

  test('moves to 24 hours from now once its date has passed', async () => {
    const device = await startWithReminder();
    jest.setSystemTime(addDays(START_TIME, 45));
    await returnToForeground();
    expect(getReminderDates(device)).toEqual([addDays(START_TIME, 46)]);
  });

  test('does not fail an import when it cannot be scheduled', async () => {
    const device = await startWithReminder();
    device.notifications.settings.shouldFailScheduling = true;
    await importExport(device, FEBRUARY_EXPORT);
    expect(getNonFollowerCount()).toBe(1);

    await pressButton('Settings');
    expect(screen.getByText(/^The reminder couldn’t be scheduled/)).toBeOnTheScreen();
  });
});
