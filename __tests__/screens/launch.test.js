import { MIGRATIONS } from '../../database/migrations';
import { renderApp, startApp } from '../support/appLifecycle';
import { createTestDevice } from '../support/createTestDevice';
import { createExport, OWNER } from '../support/exportFixtures';
import { getHeading, getNonFollowerCount, queryWelcome } from '../support/screenQueries';
import { takeConsoleMessages } from '../support/setupConsole';
import { pressButton } from '../support/userActions';

const exports = [createExport()];

test('deletes files that an earlier run left in the cache', async () => {
  const { files } = await startApp();
  expect(files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('is not blocked by a cache that cannot be cleared', async () => {
  const device = await createTestDevice();
  device.files.deleteCachedFiles.mockRejectedValue(new Error('permission denied'));
  await renderApp(device);
  expect(queryWelcome()).toBeOnTheScreen();
});

describe('a database that fails to open', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice({ storedData: { exports } });
    device.openConnection.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp(device);
  });

  test('replaces the splash screen with an error', () => {
    expect(getHeading('Your data could not be opened')).toBeOnTheScreen();
    expect(device.splashScreen.hide).toHaveBeenCalled();
  });

  test('shows its data after "Try again"', async () => {
    await pressButton('Try again');
    expect(getNonFollowerCount()).toBe(2);
  });
});

test('a database from a newer version asks for an update and is never changed', async () => {
  const device = await createTestDevice({ storedData: { exports } });
  const { connection } = device;
  const newerVersion = MIGRATIONS.length + 1;
  await connection.execAsync(`PRAGMA user_version = ${newerVersion}`);
  // Closing discards an in-memory database.
  jest.spyOn(connection, 'closeAsync').mockResolvedValue();

  await renderApp(device);
  await pressButton('Try again');

  expect(getHeading('Bothways needs an update')).toBeOnTheScreen();
  expect(
    await connection.getAllAsync(
      'SELECT owner_username, user_version FROM imports, pragma_user_version',
    ),
  ).toEqual([{ owner_username: OWNER, user_version: newerVersion }]);
});

test('a render error shows a recovery screen, from which the app continues', async () => {
  // Settings renders the version inside a template string, which throws for a Symbol.
  await startApp({ exports, appVersion: Symbol('unrenderable') });
  await pressButton('Settings');
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('Cannot convert a Symbol')]);

  await pressButton('Try again');
  expect(getNonFollowerCount()).toBe(2);
});
