import { screen } from '@testing-library/react-native';
import { createHouseAds } from '../../components/ads/AdsService';
import { createFakeAds } from '../../dev/FakeAds';
import { endSubscription, startApp } from '../support/appLifecycle';
import { createExport } from '../support/exportFixtures';
import { getNonFollowerCount, queryPaywall } from '../support/screenQueries';
import { takeConsoleMessages } from '../support/setupConsole';
import { pressButton } from '../support/userActions';

const exports = [createExport()];
const queryBanner = () => screen.queryByText('Ad banner');

test('Results has a banner for a free user', async () => {
  await startApp({ exports });
  expect(queryBanner()).toBeOnTheScreen();
});

test('Results has no banner until Premium lapses', async () => {
  const device = await startApp({ exports, isPremium: true });
  expect(queryBanner()).toBeNull();
  await endSubscription(device);
  expect(queryBanner()).toBeOnTheScreen();
});

test('a banner that fails to load collapses', async () => {
  await startApp({ exports, ads: createFakeAds({ shouldFail: true }) });
  expect(queryBanner()).toBeNull();
  expect(getNonFollowerCount()).toBe(2);
});

test('a banner that throws leaves Results on screen', async () => {
  function Banner() {
    throw new Error('banner crashed');
  }
  await startApp({ exports, ads: { Banner } });
  expect(getNonFollowerCount()).toBe(2);
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('banner crashed')]);
});

test('a banner receives two callbacks and no user data', async () => {
  const Banner = jest.fn(() => null);
  await startApp({ exports, ads: { Banner } });
  const [props] = Banner.mock.lastCall;
  expect(props).toEqual({ onLoadError: expect.any(Function), onUpgrade: expect.any(Function) });
});

test('the production banner opens the Paywall', async () => {
  await startApp({ exports, ads: createHouseAds() });
  await pressButton(/Every name, and no ads/);
  expect(queryPaywall()).toBeOnTheScreen();
});
