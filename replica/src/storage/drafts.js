// Text that a user is still typing. It stays on the device, and is wiped with everything else.

export async function readDrafts(db, prefix) {
  const rows = await db.all("SELECT key, value FROM drafts WHERE substr(key, 1, length(?1)) = ?1", [prefix]);
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** A null value drops the draft. */
export async function writeDraft(tx, key, value) {
  // A screen that closes on sign-out must not leave text behind the wipe.
  if (!tx.user) return;
  if (value === null) await tx.run("DELETE FROM drafts WHERE key = ?", [key]);
  else await tx.run("INSERT OR REPLACE INTO drafts VALUES (?, ?)", [key, JSON.stringify(value)]);
  tx.touched.add("draft");
}
