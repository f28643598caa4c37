import { randomUUID } from 'node:crypto';

import { createImportService } from '../../services/importService';
import { nodeFiles } from './nodeFiles';

/** Continues past the date range question, and accepts the suggested owner. */
export const UNATTENDED_ANSWERS = {
  confirmLimitedDateRange: async () => true,
  requestOwner: async ({ suggestedUsername }) => suggestedUsername ?? 'unknown',
};

/** Imports `pickedFile` into `database` with the app's import service, without a user. */
export function importUnattended(database, pickedFile, files = nodeFiles) {
  const importService = createImportService({ database, files, createId: randomUUID });
  return importService.importFile(pickedFile, UNATTENDED_ANSWERS);
}
