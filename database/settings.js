export async function getSettings(database) {
  const row = await database.getFirst('SELECT * FROM settings');
  return {
    reminderEnabled: row.reminder_enabled === 1,
    reminderDays: row.reminder_days,
    iconName: row.icon_name,
    selectedOwner: row.selected_owner,
  };
}

/** Stores the settings present in `changes` and keeps the others. */
export async function updateSettings(database, changes) {
  await database.run(
    `UPDATE settings SET
       reminder_enabled = coalesce($reminderEnabled, reminder_enabled),
       reminder_days = coalesce($reminderDays, reminder_days),
       icon_name = coalesce($iconName, icon_name),
       selected_owner = coalesce($selectedOwner, selected_owner)`,
    {
      $reminderEnabled: changes.reminderEnabled ?? null,
      $reminderDays: changes.reminderDays ?? null,
      $iconName: changes.iconName ?? null,
      $selectedOwner: changes.selectedOwner ?? null,
    },
  );
}
