import { screen } from '@testing-library/react-native';
import { startApp } from '../support/appLifecycle';
import { createExport } from '../support/exportFixtures';
import { getButton } from '../support/screenQueries';
import { pressButton, pressRapidly } from '../support/userActions';

const FAILURE_MESSAGE = 'The card couldn’t be shared. Please try again.';

let sharing;

beforeEach(async () => {
  ({ sharing } = await startApp({ exports: [createExport()] }));
  await pressButton('Share card');
});

test.each(['captureImage', 'shareImage'])('a failure of %s is reported', async (methodName) => {
  sharing[methodName].mockRejectedValueOnce(new Error('failed'));
  await pressButton('Share');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a successful retry clears the failure', async () => {
  sharing.shareImage.mockRejectedValueOnce(new Error('failed'));
  await pressButton('Share');
  await pressButton('Share');
  expect(sharing.shareImage).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a double tap opens one share sheet', async () => {
  await pressRapidly([getButton('Share'), getButton('Share')]);
  expect(sharing.shareImage).toHaveBeenCalledTimes(1);
});
