import { screen } from '@testing-library/react-native';
import { startApp } from '../support/appLifecycle';
import { createAccounts, createExport, toAccounts } from '../support/exportFixtures';
import { getChartValues, getHeading } from '../support/screenQueries';
import {
  fireAndSettle,
  layOutChart,
  performAccessibilityAction,
  pressButton,
} from '../support/userActions';

const FOLLOWERS = [
  ...createAccounts('january', 3, '2022-01-15'),
  // Still February in the phone's time zone.
  ...toAccounts({ march: '2022-03-01T01:00:00Z', undated: null }),
];

async function openChart(followers = FOLLOWERS) {
  await startApp({ exports: [createExport({ followers })] });
  await pressButton('Chart');
}

test('groups by UTC month, with an empty month as zero', async () => {
  await openChart();
  await layOutChart();
  expect(getChartValues()).toEqual([3, 0, 1]);
});

test('says what the chart is not, and how many followers it leaves out', async () => {
  await openChart();
  expect(screen.getByText(/It is not a history of your follower totals/)).toBeOnTheScreen();
  expect(
    screen.getByText('1 follower has no date in your file and is left out.'),
  ).toBeOnTheScreen();
});

test('shows the value of a tapped bar', async () => {
  await openChart();
  await layOutChart();
  await fireAndSettle(screen.getByText('Jan 2022', { includeHiddenElements: true }), 'press');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'January 2022, 3 followers',
  });
});

test('lets a screen reader step back from the latest period', async () => {
  await openChart();
  await performAccessibilityAction(screen.getByRole('adjustable'), 'decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'February 2022, 0 followers',
  });
});

test('has its own state without a dated follower', async () => {
  await openChart(toAccounts({ undated: null }));
  expect(getHeading('Nothing to chart')).toBeOnTheScreen();
});
