import { getHiddenCounts } from '../database/hiddenAccounts';
import { getReadyImports } from '../database/imports';
import { getSettings } from '../database/settings';

/** Reads the small tables that every screen needs synchronously. Entries are always paged. */
export async function loadStoredData(database) {
  const [imports, settings, hiddenCounts] = await Promise.all([
    getReadyImports(database),
    getSettings(database),
    getHiddenCounts(database),
  ]);
  return { imports, settings, hiddenCounts };
}
