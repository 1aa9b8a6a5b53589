import { listIds } from '../change';
import { formatDate, formatWeekday } from '../dates';
import { getNameKey } from '../names';
import type { Dinner, LocalDate, MealLog, PlanEntry } from '../types';
import type { Backup } from './backupFile';
import { quoteValue } from './quoteValue';

/** Returns the first item whose key equals the key of an earlier item. */
function findDuplicate<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown = item => item,
): Item | undefined {
  const seenKeys = new Set<unknown>();
  for (const item of items) {
    const key = getKey(item);
    if (seenKeys.has(key)) {
      return item;
    }
    seenKeys.add(key);
  }
  return undefined;
}

function formatFullDate(date: LocalDate): string {
  return formatDate(date, 'D MMMM YYYY');
}

function findIdConflict(
  rows: readonly { id: string }[],
  pluralLabel: string,
): string | null {
  const id = findDuplicate(listIds(rows));
  return id ? `Two ${pluralLabel} have the ID ${quoteValue(id)}.` : null;
}

function findNameConflict(dinners: readonly Dinner[]): string | null {
  const dinner = findDuplicate(dinners, ({ name }) => getNameKey(name));
  return dinner ? `Two dinners are called ${quoteValue(dinner.name)}.` : null;
}

function findFixedWeekdayConflict(dinners: readonly Dinner[]): string | null {
  const weekday = findDuplicate(
    dinners.flatMap(dinner => dinner.fixedWeekday ?? []),
  );
  return weekday === undefined
    ? null
    : `Two dinners are fixed to ${formatWeekday(weekday)}.`;
}

function findDateConflict(
  rows: readonly (MealLog | PlanEntry)[],
  verb: 'logged' | 'planned',
): string | null {
  const row = findDuplicate(rows, ({ date }) => date);
  return row ? `Two meals are ${verb} for ${formatFullDate(row.date)}.` : null;
}

function findUnknownDinner({ dinners, plans }: Backup): string | null {
  const dinnerIds = new Set<string | null>(listIds(dinners));
  const plan = plans.find(
    ({ kind, dinnerId }) => kind === 'dinner' && !dinnerIds.has(dinnerId),
  );
  if (!plan) {
    return null;
  }
  const problem =
    plan.dinnerId === null
      ? 'doesn’t say which dinner it is for'
      : `is for a dinner that isn’t in the file (${quoteValue(plan.dinnerId)})`;
  return `The plan for ${formatFullDate(plan.date)} ${problem}.`;
}

/**
 * Checks the rules that span rows, which are the database's unique and foreign keys.
 * Returns one sentence for the user, or null when `backup` has no conflict.
 */
export function findConflict(backup: Backup): string | null {
  const { dinners, logs, plans } = backup;
  const exactLogs = logs.filter(log => !log.approximate);
  return (
    findIdConflict(dinners, 'dinners') ??
    findIdConflict(logs, 'logged meals') ??
    findIdConflict(plans, 'planned nights') ??
    findNameConflict(dinners) ??
    findFixedWeekdayConflict(dinners) ??
    findDateConflict(exactLogs, 'logged') ??
    findDateConflict(plans, 'planned') ??
    findUnknownDinner(backup)
  );
}
