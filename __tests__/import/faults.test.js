import { getCachedEntitlement, saveEntitlement } from '../../database/entitlement';
import { buildDefaultExport, buildLimitedExport, createImportHarness } from './importHarness';

const READY_ROW = { status: 'ready', error_code: null };
const STORAGE_FAILED = { status: 'failed', errorCode: 'STORAGE_FAILED', listName: null };

const isEntryInsert = (sql) => sql.startsWith('INSERT INTO entries');
const createUnsettledPromise = () => new Promise(() => {});

function throwDiskFull() {
  throw new Error('database or disk is full');
}

/** A harness that already holds another account's import, which must survive every fault. */
async function createPopulatedHarness() {
  const harness = await createImportHarness();
  await harness.importFile(await buildDefaultExport({ owner: 'frames.studio' }));
  return { ...harness, earlierData: await harness.getUserData() };
}

async function listImportStatements() {
  const { importFile, setStatementListener } = await createPopulatedHarness();
  const statements = [];
  setStatementListener((sql) => statements.push(sql));
  await importFile(await buildDefaultExport());
  return statements;
}

/** Imports while calling `injectFault` before the statement at `statementIndex`. */
async function importWithFault(statementIndex, injectFault, options) {
  const harness = await createPopulatedHarness();
  let index = -1;
  harness.setStatementListener(() => {
    index += 1;
    if (index === statementIndex) injectFault();
  });
  const result = await harness.importFile(await buildDefaultExport(), options);
  return { ...harness, result };
}

describe('a database failure', () => {
  test('at any statement fails the import and changes no data', async () => {
    const statements = await listImportStatements();
    expect(statements).toContain('COMMIT');

    for (const [index, sql] of statements.entries()) {
      const { result, getUserData, earlierData } = await importWithFault(index, throwDiskFull);
      expect({ sql, result, data: await getUserData() }).toEqual({
        sql,
        result: STORAGE_FAILED,
        data: earlierData,
      });
    }
  });

  test('at any statement allows a successful retry', async () => {
    for (const [index, sql] of (await listImportStatements()).entries()) {
      const { importFile } = await importWithFault(index, throwDiskFull);
      const { status } = await importFile(await buildDefaultExport());
      expect({ sql, status }).toEqual({ sql, status: 'ready' });
    }
  });

  test('that is a full disk in SQLite changes no data', async () => {
    const { database, importFile, getUserData, earlierData } = await createPopulatedHarness();
    // SQLite raises the limit to the current size.
    await database.getFirst('PRAGMA max_page_count = 1');
    const followers = Array.from({ length: 1000 }, (_, index) => ({
      username: `user${index}`,
      timestamp: null,
    }));
    const result = await importFile(await buildDefaultExport({ followers }));
    expect({ result, data: await getUserData() }).toEqual({
      result: STORAGE_FAILED,
      data: earlierData,
    });
  });

  test('that persists through the cleanup still resolves to a result', async () => {
    const { importFile, setStatementListener } = await createPopulatedHarness();
    const result = await importFile(await buildDefaultExport(), {
      onProgress: () => setStatementListener(throwDiskFull),
    });
    expect(result).toEqual(STORAGE_FAILED);
  });

  test('truncates the log after the rollback', async () => {
    const { importFile, setStatementListener } = await createPopulatedHarness();
    const statements = [];
    setStatementListener((sql) => (sql === 'COMMIT' ? throwDiskFull() : statements.push(sql)));
    await importFile(await buildDefaultExport());
    expect(statements.slice(statements.indexOf('ROLLBACK'))).toContain(
      'PRAGMA wal_checkpoint(TRUNCATE)',
    );
  });

  test('does not roll back an entitlement that is saved during the transaction', async () => {
    const { database, importFile, setStatementListener } = await createPopulatedHarness();
    const entitlement = {
      isPremium: true,
      productId: 'yearly',
      expiresAt: '2027-12-08T00:00:00.000Z',
      lastCheckedAt: '2026-12-08T00:00:00.000Z',
    };
    let entitlementWrite;
    setStatementListener((sql) => {
      if (isEntryInsert(sql)) entitlementWrite ??= saveEntitlement(database, entitlement);
      if (sql === 'COMMIT') throwDiskFull();
    });
    await importFile(await buildDefaultExport());
    await entitlementWrite;
    expect(await getCachedEntitlement(database)).toEqual(entitlement);
  });
});

describe('a cancellation', () => {
  const getOutcome = async ({ result, getUserData, getImportRows }) => ({
    result,
    data: await getUserData(),
    importRows: await getImportRows(),
  });
  const getCancelledOutcome = ({ earlierData }) => ({
    result: { status: 'cancelled' },
    data: earlierData,
    importRows: [READY_ROW],
  });

  async function importLimitedExport(getOptions) {
    const harness = await createPopulatedHarness();
    const controller = new AbortController();
    const options = { signal: controller.signal, ...getOptions(controller) };
    return { ...harness, result: await harness.importFile(await buildLimitedExport(), options) };
  }

  test.each(['unzipping', 'finding', 'parsing', 'saving'])(
    'while %s stores nothing',
    async (abortedStage) => {
      const attempt = await importLimitedExport((controller) => ({
        onProgress: ({ stage }) => stage === abortedStage && controller.abort(),
      }));
      expect(await getOutcome(attempt)).toEqual(getCancelledOutcome(attempt));
    },
  );

  test.each(['confirmLimitedDateRange', 'requestOwner'])(
    'while %s is unanswered stores nothing',
    async (questionName) => {
      const attempt = await importLimitedExport((controller) => ({
        [questionName]: () => {
          setTimeout(() => controller.abort(), 0);
          return createUnsettledPromise();
        },
      }));
      expect(await getOutcome(attempt)).toEqual(getCancelledOutcome(attempt));
    },
  );

  test.each([
    ['confirmLimitedDateRange', false],
    ['requestOwner', null],
  ])('by answering %s with %s stores nothing', async (questionName, answer) => {
    const attempt = await importLimitedExport(() => ({ [questionName]: async () => answer }));
    expect(await getOutcome(attempt)).toEqual(getCancelledOutcome(attempt));
  });

  test('at any statement before the commit stores nothing', async () => {
    const commitIndex = (await listImportStatements()).indexOf('COMMIT');
    expect(commitIndex).toBeGreaterThan(0);
    for (let index = 0; index < commitIndex; index += 1) {
      const controller = new AbortController();
      const attempt = await importWithFault(index, () => controller.abort(), {
        signal: controller.signal,
      });
      expect(await getOutcome(attempt)).toEqual(getCancelledOutcome(attempt));
    }
  });

  test('during the commit reports the stored import', async () => {
    const commitIndex = (await listImportStatements()).indexOf('COMMIT');
    const controller = new AbortController();
    const { result } = await importWithFault(commitIndex, () => controller.abort(), {
      signal: controller.signal,
    });
    expect(result.status).toBe('ready');
  });
});

describe('a restart before the commit', () => {
  async function restartDuringImport() {
    const { connection, importFile, setStatementListener, earlierData } =
      await createPopulatedHarness();
    const pickedFile = await buildDefaultExport();
    await new Promise((resolve) => {
      setStatementListener((sql) => {
        if (sql !== 'COMMIT') return undefined;
        resolve();
        return createUnsettledPromise();
      });
      importFile(pickedFile);
    });
    // SQLite discards the open transaction of a killed process; sql.js cannot export during one.
    await connection.execAsync('ROLLBACK');
    const harness = await createImportHarness({ fileBytes: connection.exportFile() });
    await harness.importService.recoverInterruptedImports();
    return { ...harness, earlierData };
  }

  test('marks the interrupted import failed', async () => {
    const { getImportRows } = await restartDuringImport();
    expect(await getImportRows()).toEqual([READY_ROW, { status: 'failed', error_code: null }]);
  });

  test('changes no data', async () => {
    const { getUserData, earlierData } = await restartDuringImport();
    expect(await getUserData()).toEqual(earlierData);
  });

  test('allows the same file to be imported', async () => {
    const { importFile } = await restartDuringImport();
    expect((await importFile(await buildDefaultExport())).status).toBe('ready');
  });
});
