import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { updateSettings } from '../database/settings';
import { loadStoredData } from '../services/storedData';
import { useServices } from './ServicesContext';

const StoredDataContext = createContext(null);

export function StoredDataProvider({ initialData, children }) {
  const { database } = useServices();
  const [storedData, setStoredData] = useState(initialData);

  const reloadStoredData = useCallback(async () => {
    const loadedData = await loadStoredData(database);
    setStoredData(loadedData);
    return loadedData;
  }, [database]);

  const saveSettings = useCallback(
    async (changes) => {
      await updateSettings(database, changes);
      await reloadStoredData();
    },
    [database, reloadStoredData],
  );

  const value = useMemo(
    () => ({ ...storedData, reloadStoredData, saveSettings }),
    [storedData, reloadStoredData, saveSettings],
  );
  return <StoredDataContext value={value}>{children}</StoredDataContext>;
}

/**
 * Returns `{ imports, settings, hiddenCounts }`, with `saveSettings(changes)` and
 * `reloadStoredData()`, which a caller runs after any other write.
 */
export function useStoredData() {
  return useContext(StoredDataContext);
}
