import { applyChange, type HouseholdChange } from '../domain/change';
import { buildDraft } from '../domain/draft';
import { getMealSummary } from '../domain/labels';
import { listNights } from '../domain/nights';
import type { Dinner, Household, LocalDate, PlanEntry } from '../domain/types';
import {
  TODAY,
  buildDinner,
  buildLog,
  buildPlan,
  buildWriteContext,
  getDate,
  type HouseholdFields,
} from './builders';

/** Builds a dinner for each key, last had that many days before `TODAY`, or never for null. */
export function buildMenuRows(
  daysSinceByName: Record<string, number | null>,
  fieldsByName: Record<string, Partial<Dinner>> = {},
): Required<Pick<HouseholdFields, 'dinners' | 'logs'>> {
  const entries = Object.entries(daysSinceByName);
  return {
    dinners: entries.map(([name]) => buildDinner(name, fieldsByName[name])),
    logs: entries.flatMap(([name, daysSince]) =>
      daysSince === null
        ? []
        : buildLog(name, getDate(-daysSince), { approximate: true }),
    ),
  };
}

/** Builds plans from `TODAY` on. In `mealIds`, "A — out" leaves the second night open. */
export function buildPlans(mealIds: string): PlanEntry[] {
  return mealIds
    .split(' ')
    .flatMap((mealId, index) =>
      mealId === '—' ? [] : buildPlan(mealId, getDate(index)),
    );
}

/** Returns the seven nights from `weekStart` as text, such as "A B — Out A B —". */
export function formatWeek(
  household: Household,
  weekStart: LocalDate = TODAY,
): string {
  return listNights(household, weekStart)
    .map(night => getMealSummary(night.meal))
    .join(' ');
}

/** Throws when a change builder returned null. */
export function applyRequiredChange(
  household: Household,
  change: HouseholdChange | null | undefined,
): Household {
  if (!change) {
    throw new Error(`Expected a HouseholdChange, received ${change}`);
  }
  return applyChange(household, change);
}

export function applyDraft(
  household: Household,
  weekStart: LocalDate = TODAY,
): Household {
  const { change } = buildDraft(household, weekStart, buildWriteContext());
  return applyRequiredChange(household, change);
}
