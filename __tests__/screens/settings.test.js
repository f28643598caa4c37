import { screen } from '@testing-library/react-native';
import { getDateInDays } from '../../dev/FakeBilling';
import { restartApp, startApp } from '../support/appLifecycle';
import { createExport } from '../support/exportFixtures';
import {
  getHeading,
  getNonFollowerCount,
  queryPaywall,
  queryWelcome,
} from '../support/screenQueries';
import { goBack, pressButton, selectOption } from '../support/userActions';

const getIconOption = (label) => screen.getByRole('radio', { name: `${label} icon` });

async function openSettings(options) {
  const device = await startApp(options);
  await pressButton('Settings');
  return device;
}

test('shows the plan and its end date', async () => {
  await openSettings({ isPremium: true });
  expect(screen.getByText('Yearly · until Jun 8, 2026')).toBeOnTheScreen();
});

test('opens the privacy explanation', async () => {
  await openSettings();
  await pressButton('Privacy');
  expect(getHeading('It all stays on this phone')).toBeOnTheScreen();
});

describe('"Restore purchases"', () => {
  test('activates a subscription of the store account', async () => {
    const { billing } = await openSettings();
    billing.configure({ expiresAt: getDateInDays(10) });
    await pressButton('Restore purchases');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('reports an unreachable store', async () => {
    const { billing } = await openSettings();
    billing.configure({ outcome: 'offline' });
    await pressButton('Restore purchases');
    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  });
});

describe('an alternate icon', () => {
  test('is applied and remembered for a Premium user', async () => {
    const device = await openSettings({ isPremium: true });
    await selectOption('Indigo icon');
    expect(device.appIcons.currentIconName).toBe('Indigo');

    await restartApp(device);
    await pressButton('Settings');
    expect(getIconOption('Indigo')).toBeChecked();
  });

  test('opens the Paywall for a free user', async () => {
    const { appIcons } = await openSettings();
    await selectOption('Indigo icon');
    expect(queryPaywall()).toBeOnTheScreen();
    expect(appIcons.currentIconName).toBe('Default');
  });

  test('can be replaced with the default by a free user', async () => {
    await openSettings({ settings: { iconName: 'Indigo' } });
    await selectOption('Classic icon');
    expect(getIconOption('Classic')).toBeChecked();
  });

  test('is reported and not selected when the system refuses it', async () => {
    const { appIcons } = await openSettings({ isPremium: true });
    jest.spyOn(appIcons, 'setIcon').mockRejectedValue(new Error('unsupported'));
    await selectOption('Indigo icon');
    expect(screen.getByText('Couldn’t change the app icon.')).toBeOnTheScreen();
    expect(getIconOption('Classic')).toBeChecked();
  });
});

test('"Delete all data" deletes nothing when cancelled', async () => {
  await openSettings({ exports: [createExport()] });
  await pressButton('Delete all data');
  await pressButton('Cancel');
  await goBack();
  expect(getNonFollowerCount()).toBe(2);
});

describe('"Delete all data", confirmed while offline', () => {
  let device;

  beforeEach(async () => {
    device = await openSettings({
      isPremium: true,
      exports: [createExport()],
      hiddenUsernames: ['account.001'],
      settings: { reminderEnabled: true },
    });
    await selectOption('Indigo icon');
    device.billing.configure({ outcome: 'offline' });
    device.files.deleteCachedFiles.mockClear();
    await pressButton('Delete all data');
    await pressButton('Delete everything');
  });

  test('returns to Welcome and leaves no username in the database file', () => {
    expect(queryWelcome()).toBeOnTheScreen();
    const fileText = Buffer.from(device.connection.exportFile()).toString('latin1');
    expect(fileText).not.toMatch(/maya\.frames|account\.00|mutual\.00/);
  });

  test('clears the reminder, the cached files and the icon', () => {
    expect(device.notifications.pendingReminders).toEqual([]);
    expect(device.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
    expect(device.appIcons.currentIconName).toBe('Default');
  });

  test('keeps Premium, also after a restart', async () => {
    await restartApp(device);
    await pressButton('Settings');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});
