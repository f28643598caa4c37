import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { runAndSettle, startApp } from '../support/appLifecycle';
import { createExport } from '../support/exportFixtures';
import { queryButton } from '../support/screenQueries';
import { importExport, pressButton, searchUsernames } from '../support/userActions';

test('an open sheet hides the screen behind it from a screen reader', async () => {
  await startApp();
  await pressButton('Settings');
  await pressButton('Delete all data');
  expect(queryButton('Privacy')).toBeNull();
});

test('Undo is not left behind the keyboard during a search', async () => {
  await startApp({ isPremium: true, exports: [createExport()] });
  await searchUsernames('002');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButton('Hide account.002');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the owner form gives its headline’s room to the keyboard', async () => {
  const device = await startApp();
  await importExport(device, createExport({ includeProfile: false }));
  expect(screen.getByText('Whose export is this?')).toBeOnTheScreen();

  await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  expect(screen.queryByText('Whose export is this?')).toBeNull();
});
