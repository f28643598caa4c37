import { randomUUID } from 'node:crypto';
import { createDatabase } from '../../database/createDatabase';
import { hideAccount } from '../../database/hiddenAccounts';
import { updateSettings } from '../../database/settings';
import { buildExport } from '../../dev/exports/buildExport';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { createFakeAds } from '../../dev/FakeAds';
import { createFakeBilling, getDateInDays } from '../../dev/FakeBilling';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { importUnattended } from '../../dev/node/unattendedImport';
import { createFakeAppIcons } from '../../dev/preview/FakeAppIcons';
import { createFakeLinks } from '../../dev/preview/FakeLinks';
import { createFakeNotifications } from '../../dev/preview/FakeNotifications';
import { OWNER } from './exportFixtures';
import { installFakeClock } from './fakeClock';

export const SUBSCRIPTION_DAYS = 90;
export const CAPTURED_IMAGE_URI = 'file:///cache/card.png';

async function seedDatabase(connection, { exports = [], hiddenUsernames = [], settings = {} }) {
  const database = await createDatabase(connection);
  for (const exportOptions of exports) {
    const result = await importUnattended(database, await buildExport(exportOptions), memoryFiles);
    if (result.status !== 'ready') throw new Error(`seed import ended as '${result.status}'`);
  }
  const hiddenAt = new Date().toISOString();
  for (const username of hiddenUsernames) {
    await hideAccount(database, { ownerUsername: OWNER, username, hiddenAt, limit: null });
  }
  await updateSettings(database, settings);
  return openSqlJsConnection(connection.exportFile());
}

/**
 * Starts the fake clock and returns the `services` of <App>, plus the SQLite `connection`.
 *
 * @param {object} [options] Any other option replaces the service of that name.
 * @param {boolean} [options.isPremium] The store has a subscription for SUBSCRIPTION_DAYS.
 * @param {object} [options.storedData] `{ exports, hiddenUsernames, settings }` of an earlier run.
 *   Without it the database file is empty, as after a fresh install.
 */
export async function createTestDevice({ isPremium = false, storedData, ...services } = {}) {
  installFakeClock();
  const emptyConnection = await openSqlJsConnection();
  const device = {
    connection: storedData ? await seedDatabase(emptyConnection, storedData) : emptyConnection,
    openConnection: jest.fn(async () => device.connection),
    createId: randomUUID,
    appVersion: '1.2.3',
    splashScreen: { hide: jest.fn() },
    picker: { pickFile: jest.fn(async () => null) },
    files: {
      openFile: jest.fn(memoryFiles.openFile),
      deletePickedFile: jest.fn(memoryFiles.deletePickedFile),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    sharing: {
      captureImage: jest.fn(async () => CAPTURED_IMAGE_URI),
      shareImage: jest.fn(async () => {}),
    },
    haptics: { playImpact() {}, playSuccess() {}, playError() {} },
    notifications: createFakeNotifications(),
    appIcons: createFakeAppIcons(),
    links: createFakeLinks(),
    billing: createFakeBilling({ expiresAt: isPremium ? getDateInDays(SUBSCRIPTION_DAYS) : null }),
    ads: createFakeAds(),
    ...services,
  };
  return device;
}
