import { getNameKey } from '../domain/names';
import type { Dinner, MealLog, PlanEntry } from '../domain/types';
import type { SqlValue } from './connection';

/** How the rows of one table are written. */
export interface Table<Row> {
  name: string;
  columns: Record<string, (row: Row) => SqlValue>;
}

export const DINNER_TABLE: Table<Dinner> = {
  name: 'Dinner',
  columns: {
    id: dinner => dinner.id,
    name: dinner => dinner.name,
    nameKey: dinner => getNameKey(dinner.name),
    effort: dinner => dinner.effort,
    frequencyDays: dinner => dinner.frequencyDays,
    notes: dinner => dinner.notes,
    archived: dinner => Number(dinner.archived),
    fixedWeekday: dinner => dinner.fixedWeekday,
    createdAt: dinner => dinner.createdAt,
    updatedAt: dinner => dinner.updatedAt,
  },
};

export const LOG_TABLE: Table<MealLog> = {
  name: 'MealLog',
  columns: {
    id: log => log.id,
    date: log => log.date,
    kind: log => log.kind,
    dinnerId: log => log.dinnerId,
    approximate: log => Number(log.approximate),
    createdAt: log => log.createdAt,
  },
};

export const PLAN_TABLE: Table<PlanEntry> = {
  name: 'PlanEntry',
  columns: {
    id: plan => plan.id,
    date: plan => plan.date,
    kind: plan => plan.kind,
    dinnerId: plan => plan.dinnerId,
    status: plan => plan.status,
    source: plan => plan.source,
  },
};
