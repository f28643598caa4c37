import { screen } from '@testing-library/react-native';
import { MAX_ARCHIVE_BYTES } from '../../constants/importLimits';
import {
  buildExport,
  buildListFiles,
  buildZip,
  LISTS_DIRECTORY,
} from '../../dev/exports/buildExport';
import { memoryFiles } from '../../dev/exports/memoryFiles';
import { interceptConnection } from '../../dev/node/interceptConnection';
import { advanceTime, restartApp, runAndSettle, startApp } from '../support/appLifecycle';
import { createGate } from '../support/createGate';
import {
  createAccounts,
  createExport,
  FEBRUARY_EXPORT,
  JANUARY_EXPORT,
  LIMITED_RANGE_EXPORT,
  OTHER_OWNER,
  OTHER_OWNER_EXPORT,
  OWNER,
} from '../support/exportFixtures';
import {
  getButton,
  getHeading,
  getHistoryLabels,
  getListedNames,
  getNonFollowerCount,
  queryButton,
  queryWelcome,
} from '../support/screenQueries';
import {
  goBack,
  importExport,
  importFile,
  pressButton,
  pressRapidly,
  searchUsernames,
  selectOption,
  typeText,
} from '../support/userActions';

const NOT_A_ZIP = { name: 'notes.zip', bytes: new TextEncoder().encode('plain text') };

const getImportRows = (device) =>
  device.connection.getAllAsync('SELECT status, owner_username AS owner FROM imports');

describe('starting an import', () => {
  test('the Guide leads through three steps to "Import ZIP"', async () => {
    const device = await startApp();
    await pressButton('How to get your file');
    await pressButton('Next');
    await pressButton('Next');
    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();

    await importExport(device, createExport());
    expect(getNonFollowerCount()).toBe(2);
  });

  test('"Open guide" starts the Guide again after an import from its last step', async () => {
    const device = await startApp();
    await pressButton('How to get your file');
    await pressButton('Next');
    await pressButton('Next');
    await importFile(device, NOT_A_ZIP);

    await pressButton('Open guide');
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('a picker failure names its own cause', async () => {
    const device = await startApp();
    device.picker.pickFile.mockRejectedValueOnce(new Error('provider is offline'));
    await pressButton('Import ZIP');
    expect(screen.getByText(/If it’s in cloud storage, download it first/)).toBeOnTheScreen();
  });

  test('the count of a new import does not rise a second time', async () => {
    const device = await startApp({ isPremium: true });
    await importExport(device, createExport({ nonFollowerCount: 30 }));
    await advanceTime(1000);
    await searchUsernames('002');

    await pressButton('Cancel search');
    expect(screen.getByTestId('hero-count')).toHaveTextContent('30');
  });

  test('a cancelled picker returns silently', async () => {
    const device = await startApp();
    await importFile(device, null);
    expect(queryWelcome()).toBeOnTheScreen();
    expect(await getImportRows(device)).toEqual([]);
  });

  test('a double tap on "Import ZIP" opens one picker', async () => {
    const device = await startApp();
    await pressRapidly([getButton('Import ZIP'), getButton('Import ZIP')]);
    expect(device.picker.pickFile).toHaveBeenCalledTimes(1);
  });
});

describe('a running import', () => {
  async function startPausedImport() {
    const device = await startApp();
    const gate = createGate();
    device.files.openFile.mockImplementation((file) =>
      gate.promise.then(() => memoryFiles.openFile(file)),
    );
    await importExport(device, createExport());
    return { device, resumeImport: () => runAndSettle(gate.open) };
  }

  test('shows its current stage', async () => {
    await startPausedImport();
    expect(screen.getByLabelText('Unzipping, in progress')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saving, waiting')).toBeOnTheScreen();
  });

  test.each([
    ['going back', goBack],
    ['"Cancel"', () => pressButton('Cancel')],
  ])('stores nothing after %s', async (_, leaveScreen) => {
    const { device, resumeImport } = await startPausedImport();
    await leaveScreen();
    await resumeImport();
    expect(queryWelcome()).toBeOnTheScreen();
    expect(await getImportRows(device)).toEqual([]);
  });

  test('is marked as failed by a restart', async () => {
    const { device } = await startPausedImport();
    await restartApp(device);
    expect(queryWelcome()).toBeOnTheScreen();
    expect(await getImportRows(device)).toEqual([{ status: 'failed', owner: null }]);
  });
});

describe('a successful import', () => {
  test('is still shown after a restart', async () => {
    const device = await startApp();
    await importExport(device, createExport());
    await restartApp(device);
    expect(getListedNames()).toEqual(['account.001', 'account.002']);
  });

  test('is replaced on Results by the next one in the same run', async () => {
    const device = await startApp();
    await importExport(device, JANUARY_EXPORT);
    await importExport(device, FEBRUARY_EXPORT);
    expect(getListedNames()).toEqual(['non.follower']);
  });

  test('selects its owner', async () => {
    const device = await startApp({ exports: [JANUARY_EXPORT] });
    await importExport(device, OTHER_OWNER_EXPORT);
    expect(getButton(`Switch account, showing ${OTHER_OWNER}`)).toBeOnTheScreen();
  });

  test('of an older file opens its own Results, marked as older', async () => {
    const device = await startApp({ exports: [FEBRUARY_EXPORT] });
    await importExport(device, JANUARY_EXPORT);
    expect(screen.getByText(/an older import, from Jan 5, 2026/)).toBeOnTheScreen();
    expect(getNonFollowerCount()).toBe(3);
  });

  test('of an older file does not swap new and lost followers', async () => {
    const device = await startApp({ exports: [FEBRUARY_EXPORT] });
    await importExport(device, JANUARY_EXPORT);
    await pressButton('Back to the latest');
    expect(getButton('Compare, 2 new followers, 1 lost')).toBeOnTheScreen();
  });
});

describe('the owner form', () => {
  const FIELD_LABEL = 'Instagram username';

  async function openOwnerForm(options) {
    const device = await startApp(options);
    await importExport(device, createExport({ includeProfile: false }));
    return device;
  }

  test('is prefilled from the name of the ZIP', async () => {
    await openOwnerForm();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(OWNER);
  });

  test('normalizes a leading @, spaces and capitals', async () => {
    const device = await openOwnerForm();
    await typeText(FIELD_LABEL, ' @New.Name ');
    await pressButton('Continue');
    expect(await getImportRows(device)).toEqual([{ status: 'ready', owner: 'new.name' }]);
  });

  test('stays open with an error for an invalid name', async () => {
    await openOwnerForm();
    await typeText(FIELD_LABEL, 'not-valid');
    await pressButton('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 1–30 letters, digits, dots or underscores.',
    );
  });

  test('fills in a known account with one tap', async () => {
    await openOwnerForm({ exports: [OTHER_OWNER_EXPORT] });
    await selectOption(OTHER_OWNER);
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(OTHER_OWNER);
  });

  test('stores nothing when cancelled', async () => {
    const device = await openOwnerForm();
    await pressButton('Cancel');
    expect(queryWelcome()).toBeOnTheScreen();
    expect(await getImportRows(device)).toEqual([]);
  });
});

describe('a limited date range', () => {
  let device;

  beforeEach(async () => {
    device = await startApp();
    await importExport(device, LIMITED_RANGE_EXPORT);
  });

  test('stops the import and names the first follower date', () => {
    expect(screen.getByText(/followers in this file start on Jun 15, 2025/)).toBeOnTheScreen();
  });

  test('stores nothing after "Open guide"', async () => {
    await pressButton('Open guide');
    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    expect(await getImportRows(device)).toEqual([]);
  });

  test('carries a notice on Results when the user continues', async () => {
    await pressButton('I chose All time, show results');
    expect(getNonFollowerCount()).toBe(10);
    expect(screen.getByText(/seems to cover a limited date range/)).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  test('adds nothing to History', async () => {
    const device = await startApp({ exports: [JANUARY_EXPORT] });
    await importExport(device, JANUARY_EXPORT);
    await pressButton('Close');
    await pressButton('History');
    expect(getHistoryLabels()).toHaveLength(1);
  });

  test('offers the stored import, also of an owner who is not selected', async () => {
    const device = await startApp({ exports: [OTHER_OWNER_EXPORT, JANUARY_EXPORT] });
    await importExport(device, OTHER_OWNER_EXPORT);
    await pressButton('Already imported — view it');
    expect(getListedNames()).toEqual(['studio.001', 'studio.002', 'studio.003']);
  });
});

describe('a failed import', () => {
  const buildFile = async (files) => ({ name: 'export.zip', bytes: await buildZip(files) });
  const buildWithExtraFiles = (extraFiles) => buildExport(createExport({ extraFiles }));
  const buildLists = (directory) =>
    buildListFiles({ directory, following: createAccounts(directory[0], 1) });

  test.each([
    ['File could not be opened', () => NOT_A_ZIP],
    ['Followers and following not found', () => buildFile({ 'notes.json': {} })],
    [
      'Part of your followers list is missing',
      () => buildWithExtraFiles({ [`${LISTS_DIRECTORY}followers_3.json`]: [] }),
    ],
    [
      'Your following list could not be read',
      () => buildWithExtraFiles({ [`${LISTS_DIRECTORY}following.json`]: 'not JSON' }),
    ],
    [
      'This ZIP holds more than one export',
      () => buildFile({ ...buildLists('first/'), ...buildLists('second/') }),
    ],
  ])('shows "%s" with both actions', async (title, buildPickedFile) => {
    const device = await startApp();
    await importFile(device, await buildPickedFile());
    expect(getHeading(title)).toBeOnTheScreen();
    expect(getButton('Try again')).toBeOnTheScreen();
    expect(getButton('Open guide')).toBeOnTheScreen();
  });

  test('refuses a file over 200 MB before reading it', async () => {
    const device = await startApp();
    const file = { size: MAX_ARCHIVE_BYTES + 1, readBytes: jest.fn(), close() {} };
    device.files.openFile.mockReturnValue(file);
    await importFile(device, { name: 'large.zip' });
    expect(screen.getByText(/over the 200 MB limit/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('reports a picker that cannot provide the file', async () => {
    const device = await startApp();
    device.picker.pickFile.mockRejectedValue(new Error('the provider failed'));
    await pressButton('Import ZIP');
    expect(getHeading('File could not be opened')).toBeOnTheScreen();
  });

  test('reports a database failure and keeps the earlier Results', async () => {
    const device = await startApp({ exports: [JANUARY_EXPORT] });
    interceptConnection(device.connection, (sql) => {
      if (sql.includes('INTO entries')) throw new Error('database or disk is full');
    });
    await importExport(device, FEBRUARY_EXPORT);
    expect(getHeading('This import could not be saved')).toBeOnTheScreen();

    await pressButton('Close');
    expect(getNonFollowerCount()).toBe(3);
  });

  test('deletes the copy of the file', async () => {
    const device = await startApp();
    await importFile(device, NOT_A_ZIP);
    expect(device.files.deletePickedFile).toHaveBeenCalledWith(NOT_A_ZIP);
  });

  test('is followed by Results after "Try again" with a valid file', async () => {
    const device = await startApp();
    await importFile(device, NOT_A_ZIP);
    await importExport(device, createExport(), 'Try again');
    expect(getNonFollowerCount()).toBe(2);
    expect(queryButton('Try again')).toBeNull();
  });
});
