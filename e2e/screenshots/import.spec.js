import { buildSample } from '../../dev/buildSample';
import {
  buildExport,
  buildListFiles,
  buildZip,
  LISTS_DIRECTORY,
} from '../../dev/exports/buildExport';
import { test } from './fixtures';

const ACCOUNTS = [{ username: 'first.account', timestamp: 1_600_000_000 }];
const LISTS = { followers: ACCOUNTS, following: ACCOUNTS };

const buildNamedZip = async (files, options) => ({
  name: 'export.zip',
  bytes: await buildZip(files, options),
});
const buildWithFile = (fileName, content, options) =>
  buildExport({ ...LISTS, ...options, extraFiles: { [LISTS_DIRECTORY + fileName]: content } });

const BAD_FILE_BUILDERS = {
  html: () => buildSample('html'),
  'lists-not-found': () => buildNamedZip({ 'notes.txt': 'notes' }),
  damaged: () => ({ name: 'export.zip', bytes: new Uint8Array(100) }),
  'too-large': () =>
    buildWithFile('followers_1.json', new Uint8Array(65_000_000), { compression: 'DEFLATE' }),
  incomplete: () => buildWithFile('followers_3.json', []),
  unrecognized: () => buildWithFile('following.json', '{'),
  'multiple-exports': () =>
    buildNamedZip({
      ...buildListFiles({ ...LISTS, directory: 'first/' }),
      ...buildListFiles({ ...LISTS, directory: 'second/' }),
    }),
};

test('import errors', async ({ app, capture }) => {
  for (const [name, buildFile] of Object.entries(BAD_FILE_BUILDERS)) {
    await app.pickFile(await buildFile());
    await app.expectText('Try again');
    await capture(`import-error-${name}`);
    await app.tap('Close');
  }
});

test('import questions', async ({ app, page, capture }) => {
  await app.importSamples('second-account', 'first-month');
  await app.pickFile(await buildSample('first-month'));
  await app.expectText('Whose export is this?');
  await capture('import-owner');
  await page.getByRole('textbox').fill('not/a/name');
  await capture('import-owner-invalid');
  await app.tap('maya.frames', 'radio');
  await app.tap('Continue');
  await app.expectText('Already imported — view it');
  await capture('import-duplicate');
});

/** Relaunches the app on a connection whose `methodName` hangs or fails for matching SQL. */
async function injectDatabaseFault(app, fault) {
  await app.page.evaluate(({ methodName, sqlPattern, isHang }) => {
    const services = globalThis.devServices;
    const { openConnection } = services;
    services.openConnection = async () => {
      const connection = await openConnection();
      const runOriginal = connection[methodName].bind(connection);
      connection[methodName] = (sql, ...parameters) => {
        if (!new RegExp(sqlPattern).test(sql)) return runOriginal(sql, ...parameters);
        return isHang ? new Promise(() => {}) : Promise.reject(new Error('injected failure'));
      };
      return connection;
    };
  }, fault);
  await app.chooseDevOption('production');
}

test('import progress', async ({ app, capture }) => {
  await injectDatabaseFault(app, { methodName: 'runAsync', sqlPattern: 'entries', isHang: true });
  await app.pickFile(await buildSample('first-month'));
  await app.tap('Continue');
  await capture('import-progress');
});

test('storage failure', async ({ app, capture }) => {
  await injectDatabaseFault(app, { methodName: 'runAsync', sqlPattern: 'entries' });
  await app.pickFile(await buildSample('first-month'));
  await app.tap('Continue');
  await app.expectText('Try again');
  await capture('import-error-storage');
});

test('launch failure', async ({ app, capture }) => {
  await injectDatabaseFault(app, { methodName: 'getFirstAsync', sqlPattern: 'user_version' });
  await app.expectText('Try again');
  await capture('launch-failed');
});

test('picker failure', async ({ app, page, capture }) => {
  await page.evaluate(() => {
    globalThis.devServices.picker.pickFile = () => Promise.reject(new Error('injected failure'));
  });
  await app.tap('Import ZIP');
  await capture('import-error-picker');
});

test('newer database', async ({ app, page, capture }) => {
  await page.evaluate(async () => {
    const connection = await globalThis.devServices.openConnection();
    await connection.execAsync('PRAGMA user_version = 1000');
  });
  await page.reload();
  await app.expectText('Bothways needs an update');
  await capture('launch-newer-database');
});

test('list loading', async ({ app, capture }) => {
  await injectDatabaseFault(app, {
    methodName: 'getAllAsync',
    sqlPattern: 'WITH page',
    isHang: true,
  });
  await app.importSamples('first-month');
  await capture('results-loading');
});

test('list failure', async ({ app, capture }) => {
  await injectDatabaseFault(app, { methodName: 'getAllAsync', sqlPattern: 'WITH page' });
  await app.importSamples('first-month');
  await app.tap(/^Following, /);
  await capture('list-failed');
});
