import { createDatabase } from '../database/createDatabase';
import { createEntitlementService } from './entitlementService';
import { createImportService } from './importService';
import { createReminderService } from './reminderService';
import { loadStoredData } from './storedData';

async function createAppServices(services, connection) {
  const database = await createDatabase(connection);
  const importService = createImportService({ ...services, database });

  // Cleanup after a crash is repeated at every launch, so its failure does not block this one.
  await Promise.allSettled([
    importService.recoverInterruptedImports(),
    services.files.deleteCachedFiles(),
  ]);

  return {
    ...services,
    database,
    importService,
    entitlementService: await createEntitlementService({ ...services, database }),
    reminderService: createReminderService(services),
  };
}

/** Opens the database, and reads what the first screen needs without waiting for the store. */
export async function launchApp(services) {
  const connection = await services.openConnection();
  try {
    const appServices = await createAppServices(services, connection);
    return { appServices, storedData: await loadStoredData(appServices.database) };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
