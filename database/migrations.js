/**
 * Index N migrates `PRAGMA user_version` from N to N + 1. A released migration is never edited;
 * a schema change is a new element.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE imports (
    import_key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    owner_username TEXT,
    imported_at TEXT NOT NULL,
    source_file_name TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('parsing', 'ready', 'failed')),
    error_code TEXT,
    exported_on TEXT,
    newest_timestamp INTEGER,
    has_limited_date_range INTEGER NOT NULL DEFAULT 0,
    follower_count INTEGER NOT NULL DEFAULT 0,
    following_count INTEGER NOT NULL DEFAULT 0,
    pending_count INTEGER,
    -- Derived from the immutable entries when they are saved, so that Results and History
    -- never scan the follower list.
    mutual_count INTEGER NOT NULL DEFAULT 0,
    earliest_follower_username TEXT,
    earliest_follower_timestamp INTEGER
  );

  CREATE TABLE entries (
    import_key INTEGER NOT NULL REFERENCES imports (import_key) ON DELETE CASCADE,
    list INTEGER NOT NULL,
    username TEXT NOT NULL,
    timestamp INTEGER,
    PRIMARY KEY (import_key, list, username)
  ) WITHOUT ROWID;

  CREATE TABLE hidden_accounts (
    owner_username TEXT NOT NULL,
    username TEXT NOT NULL,
    hidden_timestamp INTEGER NOT NULL,
    PRIMARY KEY (owner_username, username)
  ) WITHOUT ROWID;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    is_premium INTEGER NOT NULL,
    product_id TEXT,
    expires_at TEXT,
    last_checked_at TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminder_enabled INTEGER NOT NULL DEFAULT 0,
    reminder_days INTEGER NOT NULL DEFAULT 30,
    icon_name TEXT NOT NULL DEFAULT 'Default',
    selected_owner TEXT
  );
  INSERT INTO settings (id) VALUES (1);
  `,
];

export class DatabaseVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
    this.name = 'DatabaseVersionError';
  }
}

/** Applies each outstanding migration in its own transaction. */
export async function applyMigrations(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
