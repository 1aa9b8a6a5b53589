import type { LocalDate } from './types';

interface DatedRow {
  id: string;
  date: LocalDate;
}

export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export function compareById(
  first: { id: string },
  second: { id: string },
): number {
  return compareText(first.id, second.id);
}

export function compareByDate(first: DatedRow, second: DatedRow): number {
  return compareText(first.date, second.date) || compareById(first, second);
}

/** Binary search for the index of the first row for which `isBefore` is false. */
export function findLowerBound<Row>(
  rows: readonly Row[],
  isBefore: (row: Row) => boolean,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(rows[middle] as Row)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** `rows` is sorted by date. */
export function listRowsOnDate<Row extends DatedRow>(
  rows: readonly Row[],
  date: LocalDate,
): Row[] {
  return rows.slice(
    findLowerBound(rows, row => row.date < date),
    findLowerBound(rows, row => row.date <= date),
  );
}
