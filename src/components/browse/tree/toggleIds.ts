/** `selectedIds` without `ids` when it has them all, and otherwise with the missing ones appended. */
export function toggleIds(selectedIds: readonly string[], ids: readonly string[]): string[] {
  const selected = new Set(selectedIds);
  const missingIds = ids.filter((id) => !selected.has(id));
  if (missingIds.length > 0) return [...selectedIds, ...missingIds];
  for (const id of ids) selected.delete(id);
  return [...selected];
}
