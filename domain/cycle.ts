/** Returns `cycleServed` without the dinners of `rows`, so that they get their turn again. */
export function removeFromCycle(
  cycleServed: readonly string[],
  rows: readonly { dinnerId: string | null }[],
): string[] {
  const removedIds = new Set(rows.map(row => row.dinnerId));
  return cycleServed.filter(id => !removedIds.has(id));
}
