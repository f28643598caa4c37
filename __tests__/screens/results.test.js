import { screen } from '@testing-library/react-native';
import { restartApp, startApp } from '../support/appLifecycle';
import {
  createExport,
  FEBRUARY_EXPORT,
  JANUARY_EXPORT,
  LIMITED_RANGE_EXPORT,
  OTHER_OWNER,
  OTHER_OWNER_EXPORT,
  OWNER,
} from '../support/exportFixtures';
import {
  findRenderedUsernames,
  getButton,
  getHeading,
  getListedNames,
  queryButton,
} from '../support/screenQueries';
import { goBack, pressButton, switchOwner } from '../support/userActions';

describe('Results', () => {
  test('says so when everyone follows back', async () => {
    await startApp({ exports: [createExport({ nonFollowerCount: 0 })] });
    expect(getHeading('Everyone follows you back')).toBeOnTheScreen();
  });

  test('shows the change in non-followers since the previous import', async () => {
    await startApp({ exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });
    expect(screen.getByLabelText('2 fewer since Jan 5, 2026')).toBeOnTheScreen();
  });

  test.each([
    ['the latest', [JANUARY_EXPORT, LIMITED_RANGE_EXPORT]],
    ['the previous', [{ ...LIMITED_RANGE_EXPORT, exportedOn: '2026-01-05' }, FEBRUARY_EXPORT]],
  ])('shows no change figures when %s import has a limited date range', async (_, exports) => {
    await startApp({ exports });
    expect(screen.queryByLabelText(/ since /)).toBeNull();
    expect(getButton('Compare')).toHaveTextContent(/See changes/);
  });

  test('and every screen that it opens footnote the import date', async () => {
    const footnote = /Exported Feb 5, 2026 · Imported Mar 10, 2026\s+.*not live activity/;
    await startApp({ exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });
    expect(screen.getByText(footnote)).toBeOnTheScreen();

    for (const name of [
      ...[/^Followers,/, /^Following,/, /^Mutuals,/, /^Pending/, /^Hidden/, /^Earliest/],
      ...[/^Compare/, 'Chart', 'Share card'],
    ]) {
      await pressButton(name);
      expect(screen.getByText(footnote)).toBeOnTheScreen();
      await goBack();
    }
  });
});

describe('several owners', () => {
  const exports = [OTHER_OWNER_EXPORT, createExport()];

  test('one owner has no account picker', async () => {
    await startApp({ exports: [JANUARY_EXPORT, FEBRUARY_EXPORT] });
    expect(queryButton(/^Switch account/)).toBeNull();
  });

  test('switching leaves nothing of the previous owner on screen', async () => {
    await startApp({ exports });
    await switchOwner(OTHER_OWNER);
    expect(getListedNames()).toEqual(['studio.001', 'studio.002', 'studio.003']);
    expect(findRenderedUsernames([OWNER, 'account.001', 'account.002'])).toEqual([]);
  });

  test('the selected owner survives a restart', async () => {
    const device = await startApp({ exports });
    await switchOwner(OTHER_OWNER);
    await restartApp(device);
    expect(getButton(`Switch account, showing ${OTHER_OWNER}`)).toBeOnTheScreen();
  });

  test('imports of different owners cannot be compared', async () => {
    await startApp({ exports });
    expect(getButton(/^Compare/)).toBeDisabled();
  });
});
