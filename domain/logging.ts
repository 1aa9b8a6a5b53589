import type { HouseholdChange } from './change';
import { removeFromCycle } from './cycle';
import { findDinnerById } from './dinnerLookup';
import { findExactLog, findPlan, getMealFields, isSameMeal } from './nights';
import { listRowsOnDate } from './sortedRows';
import type {
  Household,
  LocalDate,
  Meal,
  MealLog,
  PlanEntry,
  WriteContext,
} from './types';

/**
 * Logs each meal on its date, replacing that date's exact log and completing its
 * plan. Returns null when every meal is already logged.
 */
export function buildLogChange(
  household: Household,
  entries: readonly { date: LocalDate; meal: Meal }[],
  context: WriteContext,
): HouseholdChange | null {
  const newLogs: MealLog[] = [];
  const replacedLogIds: string[] = [];
  const completedPlans: PlanEntry[] = [];
  const displacedPlans: PlanEntry[] = [];

  for (const { date, meal } of entries) {
    const fields = getMealFields(meal);
    const previousLog = findExactLog(household, date);
    if (previousLog && isSameMeal(previousLog, fields)) {
      continue;
    }
    newLogs.push({
      id: context.createId(),
      date,
      ...fields,
      approximate: false,
      createdAt: context.timestamp,
    });
    if (previousLog) {
      replacedLogIds.push(previousLog.id);
    }

    const plan = findPlan(household, date);
    if (plan) {
      completedPlans.push({ ...plan, status: 'done' });
      if (
        isPlanPendingOrFulfilled(plan, previousLog) &&
        !isSameMeal(plan, fields)
      ) {
        displacedPlans.push(plan);
      }
    }
  }

  if (newLogs.length === 0) {
    return null;
  }
  return {
    logs: { save: newLogs, deleteIds: replacedLogIds },
    plans: { save: completedPlans },
    cycleServed: removeFromCycle(household.cycleServed, displacedPlans),
  };
}

/** False once `plan` was skipped or displaced: its dinner has already left the cycle. */
function isPlanPendingOrFulfilled(
  plan: PlanEntry,
  log: MealLog | undefined,
): boolean {
  return log ? isSameMeal(plan, log) : plan.status === 'planned';
}

/** Deletes `log` and reopens the plan that it completed. Returns null if it is already gone. */
export function buildLogDeletion(
  household: Household,
  log: MealLog,
  today: LocalDate,
): HouseholdChange | null {
  if (
    !listRowsOnDate(household.logs, log.date).some(
      storedLog => storedLog.id === log.id,
    )
  ) {
    return null;
  }
  const logs = { deleteIds: [log.id] };
  const plan = findPlan(household, log.date);
  if (log.approximate || plan?.status !== 'done') {
    return { logs };
  }

  const isArchived = findDinnerById(household.dinners, plan.dinnerId)?.archived;
  if (plan.date >= today && !isArchived) {
    return { logs, plans: { save: [{ ...plan, status: 'planned' }] } };
  }
  return {
    logs,
    plans: { save: [{ ...plan, status: 'skipped' }] },
    cycleServed: removeFromCycle(
      household.cycleServed,
      isPlanPendingOrFulfilled(plan, log) ? [plan] : [],
    ),
  };
}
