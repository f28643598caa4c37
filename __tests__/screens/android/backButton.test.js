import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { runAndSettle, startApp } from '../../support/appLifecycle';
import { createGate } from '../../support/createGate';
import { createExport } from '../../support/exportFixtures';
import { getButton, getListedNames, queryButton, queryWelcome } from '../../support/screenQueries';
import { importExport, pressButton, searchUsernames } from '../../support/userActions';

const pressBackButton = () => runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('closes a sheet before it leaves the screen', async () => {
  await startApp();
  await pressButton('Settings');
  await pressButton('Delete all data');

  await pressBackButton();
  expect(queryButton('Delete everything')).toBeNull();
  expect(getButton('Delete all data')).toBeOnTheScreen();

  await pressBackButton();
  expect(queryWelcome()).toBeOnTheScreen();
});

test('does not close a sheet whose delete is running', async () => {
  const device = await startApp();
  device.files.deleteCachedFiles.mockReturnValueOnce(createGate().promise);
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  await pressBackButton();
  expect(getButton('Delete everything')).toBeBusy();
});

test('ends a search', async () => {
  await startApp({ isPremium: true, exports: [createExport()] });
  await searchUsernames('002');
  await pressBackButton();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(getListedNames()).toEqual(['account.001', 'account.002']);
});

test('cancels an import that waits for the account name', async () => {
  const device = await startApp();
  await importExport(device, createExport({ includeProfile: false }));
  await pressBackButton();
  expect(queryWelcome()).toBeOnTheScreen();
  expect(await device.connection.getAllAsync('SELECT * FROM imports')).toEqual([]);
});
