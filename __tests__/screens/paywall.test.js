import { screen } from '@testing-library/react-native';
import { MONTHLY_PRODUCT_ID, STORE_TIMEOUT_MS } from '../../constants/premium';
import { MS_PER_DAY } from '../../constants/time';
import { createFakeBilling, getDateInDays } from '../../dev/FakeBilling';
import { createUnavailableBilling } from '../../services/BillingService';
import { advanceTime, restartApp, settleApp, startApp } from '../support/appLifecycle';
import { SUBSCRIPTION_DAYS } from '../support/createTestDevice';
import { createExport } from '../support/exportFixtures';
import { addDays, START_TIME } from '../support/fakeClock';
import { getButton, getListedNames, queryButton, queryPaywall } from '../support/screenQueries';
import { pressButton, pressRapidly, selectOption } from '../support/userActions';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';
const AUTO_CLOSE_ALLOWANCE_MS = 2000;
const exports = [createExport({ nonFollowerCount: 21 })];

const queryConfirmation = () => screen.queryByRole('heading', { name: 'Premium is yours' });

async function openPaywall(options) {
  const { billing } = await startApp({ exports: [createExport()], ...options });
  await pressButton('Settings');
  await pressButton(/^Upgrade to Premium/);
  return billing;
}

test('a purchase from the locked row returns to the full list', async () => {
  await startApp({ exports });
  await pressButton('Upgrade to Premium');
  await pressButton('Subscribe');
  await advanceTime(AUTO_CLOSE_ALLOWANCE_MS);
  await settleApp();
  expect(getListedNames()).toHaveLength(21);
  expect(queryButton('Upgrade to Premium')).toBeNull();
});

describe('the offer', () => {
  test('shows both plans with the prices of the store', async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, $19.99 per year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $2.99 per month' })).not.toBeChecked();
  });

  test('buys the selected plan', async () => {
    const billing = await openPaywall();
    await selectOption(/^Monthly/);
    await pressButton('Subscribe');
    expect(billing.getSettings().productId).toBe(MONTHLY_PRODUCT_ID);
  });

  test('loads its prices on "Try again" once the store is reachable', async () => {
    const billing = await openPaywall({ billing: createFakeBilling({ outcome: 'offline' }) });
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    billing.configure({ outcome: 'success' });
    await pressButton('Try again');
    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });

  test('grants nothing with the production billing service', async () => {
    await openPaywall({ billing: createUnavailableBilling() });
    await pressButton('Restore');
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(queryButton('Subscribe')).toBeNull();
    expect(queryConfirmation()).toBeNull();
  });
});

describe('a refused purchase', () => {
  test('stays on the Paywall silently when cancelled', async () => {
    (await openPaywall()).configure({ outcome: 'cancel' });
    await pressButton('Subscribe');
    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText(/declined|unavailable/)).toBeNull();
  });

  test.each([
    ['failure', 'The store declined the payment. Nothing has changed.'],
    ['offline', UNAVAILABLE_MESSAGE],
  ])('stays on the Paywall with a message on %s', async (outcome, expectedMessage) => {
    (await openPaywall()).configure({ outcome });
    await pressButton('Subscribe');
    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a slow purchase', () => {
  const LATE_MARGIN_MS = 5000;
  let billing;

  beforeEach(async () => {
    billing = await openPaywall();
    billing.configure({ delayMs: STORE_TIMEOUT_MS + LATE_MARGIN_MS });
  });

  test('blocks a second tap', async () => {
    jest.spyOn(billing, 'purchase');
    await pressRapidly([getButton('Subscribe'), getButton('Subscribe')]);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
    expect(getButton('Subscribe')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('times out after 15 seconds and can be retried', async () => {
    await pressButton('Subscribe');
    await advanceTime(14_000);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeEnabled();
  });

  test('still unlocks Premium after the timeout', async () => {
    await pressButton('Subscribe');
    await advanceTime(STORE_TIMEOUT_MS);
    await advanceTime(LATE_MARGIN_MS);
    expect(queryConfirmation()).toBeOnTheScreen();
  });
});

describe('"Restore"', () => {
  test('unlocks a subscription of the store account', async () => {
    (await openPaywall()).configure({ expiresAt: getDateInDays(10) });
    await pressButton('Restore');
    expect(queryConfirmation()).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressButton('Restore');
    expect(screen.getByText('No purchase to restore on this store account.')).toBeOnTheScreen();
  });
});

describe('the cached entitlement, offline', () => {
  const ONE_MINUTE_MS = 60_000;

  async function restartInLastMinuteOfGracePeriod() {
    const device = await startApp({ isPremium: true, exports });
    device.billing.configure({ outcome: 'offline' });
    jest.setSystemTime(addDays(START_TIME, SUBSCRIPTION_DAYS + 3) - ONE_MINUTE_MS);
    await restartApp(device);
  }

  test('keeps the full list until the grace period ends', async () => {
    await restartInLastMinuteOfGracePeriod();
    expect(getListedNames()).toHaveLength(21);
  });

  test('locks the open list when the grace period ends', async () => {
    await restartInLastMinuteOfGracePeriod();
    await advanceTime(ONE_MINUTE_MS);
    await settleApp();
    expect(getListedNames()).toHaveLength(20);
  });
});

test('a store that does not answer does not delay the first screen', async () => {
  await startApp({ exports, billing: createFakeBilling({ delayMs: MS_PER_DAY }) });
  expect(getListedNames()).toHaveLength(20);
});
