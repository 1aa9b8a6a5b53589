/**
 * Returns `cycleServed` without the dinners of `rows`, so that they get their turn
 * again. Undefined when it has none of them, so that nothing is rewritten.
 */
export function removeFromCycle(
  cycleServed: readonly string[],
  rows: readonly { dinnerId: string | null }[],
): string[] | undefined {
  const removedIds = new Set(rows.map(row => row.dinnerId));
  const remainingIds = cycleServed.filter(id => !removedIds.has(id));
  return remainingIds.length < cycleServed.length ? remainingIds : undefined;
}
