/**
 * secure_delete zeroes a deleted row, but not the stale copies that page rebalancing leaves in
 * pages that stay in use; VACUUM removes those. It needs free disk space, and its failure does not
 * undo the committed delete, so it is not reported as a failed delete.
 */
export async function eraseDeletedRows(database) {
  await Promise.allSettled([database.vacuum(), database.truncateLog()]);
}

/** Deletes one import and its entries. The owner's hidden accounts are kept. */
export async function deleteImport(database, importKey) {
  await database.transact(async (connection) => {
    await connection.runAsync('DELETE FROM imports WHERE import_key = $importKey', {
      $importKey: importKey,
    });
    // The file name of a failed attempt can hold the same owner's username.
    await connection.execAsync(
      `UPDATE imports SET source_file_name = '' WHERE status = 'failed';
       UPDATE settings SET selected_owner = NULL WHERE NOT EXISTS (
         SELECT 1 FROM imports WHERE status = 'ready' AND owner_username = selected_owner)`,
    );
  });
  await eraseDeletedRows(database);
}

/** Deletes every row except the entitlement, because deleting data does not end a subscription. */
export async function deleteUserData(database) {
  await database.transact((connection) =>
    connection.execAsync(
      `DELETE FROM entries;
       DELETE FROM imports;
       DELETE FROM hidden_accounts;
       DELETE FROM settings;
       INSERT INTO settings (id) VALUES (1);`,
    ),
  );
  await eraseDeletedRows(database);
}
