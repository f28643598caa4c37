import { screen } from '@testing-library/react-native';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { endSubscription, startApp } from '../support/appLifecycle';
import {
  FEBRUARY_EXPORT,
  JANUARY_EXPORT,
  OTHER_OWNER_EXPORT,
  OWNER,
} from '../support/exportFixtures';
import {
  findRenderedUsernames,
  getButton,
  getHeading,
  getHistoryLabels,
  getListedNames,
  getNonFollowerCount,
  queryButton,
  queryPaywall,
  queryWelcome,
} from '../support/screenQueries';
import {
  deleteFromHistory,
  goBack,
  performAccessibilityAction,
  pressButton,
} from '../support/userActions';

const JANUARY_ROW = /^Jan 5, 2026/;
const FEBRUARY_ROW = /^Feb 5, 2026/;

async function openHistory({ exports = [JANUARY_EXPORT, FEBRUARY_EXPORT], isPremium } = {}) {
  const device = await startApp({ exports, isPremium });
  await pressButton('History');
  return device;
}

test('lists imports by export date, newest first, with the account and three counts', async () => {
  await openHistory({ exports: [FEBRUARY_EXPORT, JANUARY_EXPORT] });
  expect(getHistoryLabels()).toEqual([
    expect.stringContaining(`Feb 5, 2026, ${OWNER}, 3 followers, 3 following, 1 not following`),
    expect.stringContaining(`Jan 5, 2026, ${OWNER}, 2 followers, 4 following, 3 not following`),
  ]);
});

describe('a tap on an import', () => {
  test('opens the Paywall for a free user', async () => {
    await openHistory();
    await pressButton(JANUARY_ROW);
    expect(queryPaywall()).toBeOnTheScreen();
  });

  test('opens its Results for a Premium user, with a way back to the latest', async () => {
    await openHistory({ isPremium: true });
    await pressButton(JANUARY_ROW);
    expect(getListedNames()).toEqual(['non.follower', 'unfollowed.account', 'late.mutual']);

    await pressButton('Back to the latest');
    expect(getListedNames()).toEqual(['non.follower']);
  });

  test('opens Results that lock at a lapse', async () => {
    const device = await openHistory({ isPremium: true });
    await pressButton(JANUARY_ROW);
    await endSubscription(device);
    expect(getHeading('This import is locked')).toBeOnTheScreen();
    expect(findRenderedUsernames(['unfollowed.account'])).toEqual([]);
  });
});

describe('deleting an import', () => {
  test('is abandoned by "Cancel"', async () => {
    await openHistory();
    await performAccessibilityAction(getButton(JANUARY_ROW), 'delete');
    await pressButton('Cancel');
    expect(queryButton('Delete import')).toBeNull();
    expect(getHistoryLabels()).toHaveLength(2);
  });

  test('shows the previous import on Results when it was the latest', async () => {
    await openHistory();
    await deleteFromHistory(FEBRUARY_ROW);
    await goBack();
    expect(getNonFollowerCount()).toBe(3);
  });

  test('returns to Welcome when it was the last one', async () => {
    await openHistory({ exports: [JANUARY_EXPORT] });
    await deleteFromHistory(JANUARY_ROW);
    expect(queryWelcome()).toBeOnTheScreen();
  });

  test('selects the remaining owner when it was the last of the selected one', async () => {
    await openHistory({ exports: [OTHER_OWNER_EXPORT, JANUARY_EXPORT] });
    await deleteFromHistory(JANUARY_ROW);
    await goBack();
    expect(getListedNames()).toEqual(['studio.001', 'studio.002', 'studio.003']);
    expect(queryButton(/^Switch account/)).toBeNull();
  });

  test('reports a failure and keeps the import', async () => {
    const device = await openHistory();
    interceptConnection(device.connection, (sql) => {
      if (sql.includes('DELETE FROM imports')) throw new Error('disk I/O error');
    });
    await deleteFromHistory(JANUARY_ROW);
    expect(screen.getByText(/^Couldn’t finish deleting/)).toBeOnTheScreen();
    expect(getHistoryLabels()).toHaveLength(2);
  });
});
