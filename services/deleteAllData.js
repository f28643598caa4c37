import { DEFAULT_ICON_NAME } from '../constants/appIcons';
import { deleteUserData } from '../database/deletion';

/** Deletes everything that the app stores except the entitlement. Needs no network. */
export async function deleteAllData({ database, files, reminderService, appIcons }) {
  await deleteUserData(database);
  await files.deleteCachedFiles();
  await reminderService.syncReminder({ isEnabled: false });
  // Last, because Android may close the app when its icon changes.
  await appIcons.setIcon(DEFAULT_ICON_NAME);
}
