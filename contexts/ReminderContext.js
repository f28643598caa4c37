import { createContext, useContext, useEffect, useState } from 'react';
import { useEntitlement } from './EntitlementContext';
import { useForegroundCount } from './ForegroundContext';
import { useServices } from './ServicesContext';
import { useStoredData } from './StoredDataContext';

const ReminderContext = createContext(null);

function getLastImportedAt(imports) {
  const importTimes = imports.map(({ importedAt }) => importedAt).sort();
  return importTimes.pop() ?? null;
}

/** Keeps the pending notification in step with the settings, the imports and the entitlement. */
export function ReminderProvider({ children }) {
  const { notifications, reminderService } = useServices();
  const { imports, settings, saveSettings } = useStoredData();
  const { isPremium } = useEntitlement();
  const foregroundCount = useForegroundCount();
  const [schedule, setSchedule] = useState({ status: 'none' });
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const isEnabled = settings.reminderEnabled && isPremium;
  const { reminderDays } = settings;
  const lastImportedAt = getLastImportedAt(imports);

  useEffect(() => {
    reminderService.syncReminder({ isEnabled, reminderDays, lastImportedAt }).then((result) => {
      setSchedule(result);
      if (result.status !== 'denied') return;
      setIsPermissionDenied(true);
      // If this write fails, the next sync reports the denial and repeats it.
      saveSettings({ reminderEnabled: false }).catch(() => {});
    });
  }, [reminderService, saveSettings, isEnabled, reminderDays, lastImportedAt, foregroundCount]);

  // The user may have granted permission in the system settings.
  useEffect(() => {
    if (!isPermissionDenied) return;
    notifications.hasPermission().then(
      (hasPermission) => setIsPermissionDenied(!hasPermission),
      () => {},
    );
  }, [notifications, isPermissionDenied, foregroundCount]);

  async function setIsEnabled(shouldEnable) {
    const isDenied = shouldEnable && !(await notifications.requestPermission());
    setIsPermissionDenied(isDenied);
    await saveSettings({ reminderEnabled: shouldEnable && !isDenied });
  }

  return (
    <ReminderContext value={{ isEnabled, setIsEnabled, isPermissionDenied, schedule }}>
      {children}
    </ReminderContext>
  );
}

export function useReminder() {
  return useContext(ReminderContext);
}
