import { screen } from '@testing-library/react-native';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { endSubscription, restartApp, startApp } from '../support/appLifecycle';
import { createExport, createUsernames, OTHER_OWNER } from '../support/exportFixtures';
import {
  getButton,
  getListedNames,
  getNonFollowerCount,
  queryPaywall,
} from '../support/screenQueries';
import {
  goBack,
  importExport,
  pressButton,
  pressRapidly,
  switchOwner,
} from '../support/userActions';

const SHORT_EXPORT = createExport({ nonFollowerCount: 2 });
const LONG_EXPORT = createExport({ nonFollowerCount: 8 });

describe('hiding an account', () => {
  let device;

  beforeEach(async () => {
    device = await startApp({ exports: [SHORT_EXPORT] });
    await pressButton('Hide account.001');
  });

  test('removes its row and updates every count', () => {
    expect(getListedNames()).toEqual(['account.002']);
    expect(getNonFollowerCount()).toBe(1);
    expect(getButton('Hidden accounts, 1')).toBeOnTheScreen();
    expect(screen.getByText(/1 more hidden/)).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await pressButton('Undo');
    expect(getListedNames()).toEqual(['account.001', 'account.002']);
    expect(getNonFollowerCount()).toBe(2);
  });

  test('is reverted from the Hidden list', async () => {
    await pressButton('Hidden accounts, 1');
    await pressButton('Unhide account.001');
    await goBack();
    expect(getListedNames()).toEqual(['account.001', 'account.002']);
  });

  test('survives a restart', async () => {
    await restartApp(device);
    expect(getListedNames()).toEqual(['account.002']);
  });

  test('applies to a later import of the same owner', async () => {
    await importExport(device, createExport({ nonFollowerCount: 3, exportedOn: '2026-03-08' }));
    expect(getListedNames()).toEqual(['account.002', 'account.003']);
  });

  test('does not apply to another owner', async () => {
    await importExport(device, { ...SHORT_EXPORT, owner: OTHER_OWNER });
    expect(getListedNames()).toEqual(['account.001', 'account.002']);
    expect(getButton('Hidden accounts, 0')).toBeOnTheScreen();
  });
});

test('a failed hide is reported and keeps the row', async () => {
  const device = await startApp({ exports: [SHORT_EXPORT] });
  interceptConnection(device.connection, (sql) => {
    if (sql.includes('INTO hidden_accounts')) throw new Error('database or disk is full');
  });
  await pressButton('Hide account.001');
  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['account.001', 'account.002']);
});

describe('the limit of five', () => {
  const hideEveryRow = () => pressRapidly(screen.getAllByRole('button', { name: /^Hide / }));

  test('holds under rapid taps, which open one Paywall', async () => {
    await startApp({ exports: [LONG_EXPORT] });
    await hideEveryRow();
    expect(queryPaywall()).toBeOnTheScreen();

    await pressButton('Close');
    expect(getButton('Hidden accounts, 5')).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['account.006', 'account.007', 'account.008']);
  });

  test('does not apply to Premium', async () => {
    await startApp({ isPremium: true, exports: [LONG_EXPORT] });
    await hideEveryRow();
    expect(getButton('Hidden accounts, 8')).toBeOnTheScreen();
  });

  test('is counted per owner', async () => {
    await startApp({
      exports: [{ ...SHORT_EXPORT, owner: OTHER_OWNER }, LONG_EXPORT],
      hiddenUsernames: createUsernames('account', 5),
    });
    await switchOwner(OTHER_OWNER);
    await pressButton('Hide account.001');
    expect(getButton('Hidden accounts, 1')).toBeOnTheScreen();
  });

  test('keeps extra accounts hidden after a lapse, and refuses more', async () => {
    const hiddenUsernames = createUsernames('account', 7);
    const device = await startApp({ isPremium: true, exports: [LONG_EXPORT], hiddenUsernames });
    await endSubscription(device);
    expect(getListedNames()).toEqual(['account.008']);

    await pressButton('Hide account.008');
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

test('"Manage hidden accounts" lets a free user unhide beyond the first 20 rows', async () => {
  await startApp({ hiddenUsernames: createUsernames('account', 21) });
  await pressButton('Settings');
  await pressButton('Manage hidden accounts');
  await pressButton('Unhide account.021');
  expect(getListedNames()).toEqual(createUsernames('account', 20));
});
