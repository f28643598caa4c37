import { YEARLY_PRODUCT_ID } from '../../constants/premium';
import { MS_PER_DAY } from '../../constants/time';
import { getCachedEntitlement, saveEntitlement } from '../../database/entitlement';
import { buildExport } from '../../dev/exports/buildExport';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { createFakeBilling, getDateInDays } from '../../dev/FakeBilling';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { importUnattended } from '../../dev/node/unattendedImport';
import { createUnavailableBilling } from '../../services/BillingService';
import { createEntitlementService } from '../../services/entitlementService';
import { openTestDatabase } from '../database/testDatabase';
import { createGate } from '../support/createGate';
import { createExport } from '../support/exportFixtures';
import { installFakeClock } from '../support/fakeClock';

let connection;
let database;
let billing;

beforeEach(async () => {
  installFakeClock();
  ({ connection, database } = await openTestDatabase());
  billing = createFakeBilling();
});

const createService = () => createEntitlementService({ database, billing });

function cacheSubscription(expiresAt) {
  const lastCheckedAt = new Date().toISOString();
  const entitlement = { isPremium: true, productId: YEARLY_PRODUCT_ID, expiresAt, lastCheckedAt };
  return saveEntitlement(database, entitlement);
}

describe('while the store is unreachable', () => {
  beforeEach(() => billing.configure({ outcome: 'offline' }));

  test.each([
    { millisecondsAfterGrace: 0, isPremium: true },
    { millisecondsAfterGrace: 1, isPremium: false },
  ])(
    '$millisecondsAfterGrace ms after expiresAt plus 3 days, isPremium is $isPremium',
    async ({ millisecondsAfterGrace, isPremium }) => {
      await cacheSubscription(getDateInDays(-3));
      jest.advanceTimersByTime(millisecondsAfterGrace);
      const service = await createService();
      await service.refresh();
      expect(service.getState().isPremium).toBe(isPremium);
    },
  );

  test('a subscriber learns of a lapse that is further away than the longest timer', async () => {
    await cacheSubscription(getDateInDays(40));
    const service = await createService();
    const listener = jest.fn(() => service.getState().isPremium);
    service.subscribe(listener);

    await jest.advanceTimersByTimeAsync(43 * MS_PER_DAY);
    expect(listener).toHaveLastReturnedWith(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(listener).toHaveLastReturnedWith(false);
  });

  test('an entitlement without expiresAt ends 3 days after its last check', async () => {
    await cacheSubscription(null);
    expect((await createService()).getState().isPremium).toBe(true);
    jest.advanceTimersByTime(3 * MS_PER_DAY + 1);
    expect((await createService()).getState().isPremium).toBe(false);
  });
});

describe('refresh', () => {
  test("replaces an unexpired cache with the store's answer", async () => {
    await cacheSubscription(getDateInDays(10));
    await (await createService()).refresh();
    expect(await getCachedEntitlement(database)).toMatchObject({ isPremium: false });
  });

  test('runs at expiresAt, where the store ends Premium without a grace period', async () => {
    billing.configure({ expiresAt: getDateInDays(2) });
    const service = await createService();
    service.subscribe(() => {});
    await service.refresh();
    expect(service.getState().isPremium).toBe(true);

    await jest.advanceTimersByTimeAsync(2 * MS_PER_DAY);
    expect(service.getState().isPremium).toBe(false);
  });

  test('does not undo a purchase that overtakes it', async () => {
    const answerBeforePurchase = await billing.getEntitlement();
    const gate = createGate();
    billing.getEntitlement = () => gate.promise.then(() => answerBeforePurchase);
    const service = await createService();

    const slowRefresh = service.refresh();
    await service.purchase(YEARLY_PRODUCT_ID);
    gate.open();
    await slowRefresh;

    expect(service.getState().isPremium).toBe(true);
    expect(await getCachedEntitlement(database)).toMatchObject({ isPremium: true });
  });

  test('is not rolled back with an import that fails meanwhile', async () => {
    billing.configure({ expiresAt: getDateInDays(10) });
    const service = await createService();
    interceptConnection(connection, async (sql) => {
      if (!sql.includes('INTO entries')) return;
      await service.refresh();
      throw new Error('database or disk is full');
    });

    const result = await importUnattended(database, await buildExport(createExport()), memoryFiles);

    expect(result.status).toBe('failed');
    expect(await getCachedEntitlement(database)).toMatchObject({ isPremium: true });
  });
});

describe.each(['purchase', 'restore'])('%s', (methodName) => {
  beforeEach(() => billing.configure({ delayMs: 20_000 }));

  test("resolves to 'unavailable' after exactly 15 seconds", async () => {
    const handleOutcome = jest.fn();
    (await createService())[methodName](YEARLY_PRODUCT_ID).then(handleOutcome);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(handleOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleOutcome).toHaveBeenCalledWith('unavailable');
  });

  test('caches an answer that arrives after the timeout', async () => {
    const service = await createService();
    billing.configure({ expiresAt: getDateInDays(10) });
    service[methodName](YEARLY_PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await getCachedEntitlement(database)).toMatchObject({ isPremium: true });
  });
});

test('a purchase unlocks Premium even when the cache cannot be written', async () => {
  const service = await createService();
  interceptConnection(connection, () => Promise.reject(new Error('database or disk is full')));
  expect(await service.purchase(YEARLY_PRODUCT_ID)).toBe('purchased');
  expect(service.getState().isPremium).toBe(true);
});

test('getProducts rejects when the store has no product', async () => {
  billing.configure({ products: [] });
  await expect((await createService()).getProducts()).rejects.toThrow('no products');
});

test('unsubscribing leaves no timer', async () => {
  await cacheSubscription(getDateInDays(10));
  const unsubscribe = (await createService()).subscribe(() => {});
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});

test('the production billing service grants nothing', async () => {
  billing = createUnavailableBilling();
  const service = await createService();
  await service.refresh();
  expect(await service.purchase(YEARLY_PRODUCT_ID)).toBe('unavailable');
  expect(await service.restore()).toBe('unavailable');
  expect(service.getState().isPremium).toBe(false);
});
