/** Returns the cached entitlement, or null when the store has never answered. */
export async function getCachedEntitlement(database) {
  const row = await database.getFirst('SELECT * FROM entitlement');
  return (
    row && {
      isPremium: row.is_premium === 1,
      productId: row.product_id,
      expiresAt: row.expires_at,
      lastCheckedAt: row.last_checked_at,
    }
  );
}

export async function saveEntitlement(database, entitlement) {
  await database.run(
    `INSERT OR REPLACE INTO entitlement (id, is_premium, product_id, expires_at, last_checked_at)
     VALUES (1, $isPremium, $productId, $expiresAt, $lastCheckedAt)`,
    {
      $isPremium: entitlement.isPremium,
      $productId: entitlement.productId,
      $expiresAt: entitlement.expiresAt,
      $lastCheckedAt: entitlement.lastCheckedAt,
    },
  );
}
