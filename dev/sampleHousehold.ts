import { applyChange } from '../domain/change';
import { DAYS_PER_WEEK, addDays, listDates } from '../domain/dates';
import { buildDinnerCreation } from '../domain/dinnerChanges';
import { BLANK_DINNER_FORM, type DinnerForm } from '../domain/dinnerForm';
import { buildDraft } from '../domain/draft';
import { EMPTY_HOUSEHOLD } from '../domain/household';
import { buildLogChange } from '../domain/logging';
import { listNights } from '../domain/nights';
import { buildPlanDeletion } from '../domain/planning';
import { PRESET_DINNERS } from '../domain/presets';
import type { Household, LocalDate, Meal, WriteContext } from '../domain/types';

const DINNER_COUNT = 22;
const HISTORY_WEEK_COUNT = 8;
const NIGHTS_BETWEEN_EATING_OUT = 9;

const CUSTOM_FIELDS: Record<string, Partial<DinnerForm>> = {
  Pizza: { frequencyDays: 7, fixedWeekday: 5 },
  Chili: { notes: 'Make double and freeze half.' },
  Lasagna: { frequencyDays: 30 },
  Steak: { frequencyDays: 60 },
  Dumplings: { frequencyDays: 30 },
  Sausages: { archived: true },
};

function createContext(today: LocalDate): WriteContext {
  return {
    today,
    timestamp: `${today}T18:00:00.000Z`,
    createId: () => crypto.randomUUID(),
  };
}

function draftWeek(household: Household, weekStart: LocalDate): Household {
  return applyChange(
    household,
    buildDraft(household, weekStart, createContext(weekStart)).change ?? {},
  );
}

/** A household that has drafted and logged its dinners for the eight weeks before `today`. */
export function createSampleHousehold(today: LocalDate): Household {
  const start = addDays(today, -HISTORY_WEEK_COUNT * DAYS_PER_WEEK);
  const forms = PRESET_DINNERS.slice(0, DINNER_COUNT).map(preset => ({
    ...BLANK_DINNER_FORM,
    ...preset,
    ...CUSTOM_FIELDS[preset.name],
  }));
  let household = applyChange(EMPTY_HOUSEHOLD, {
    ...buildDinnerCreation(EMPTY_HOUSEHOLD, forms, createContext(start)),
    settings: { busyWeekdays: [2, 4] },
  });

  for (
    let dayOffset = 0;
    dayOffset < HISTORY_WEEK_COUNT * DAYS_PER_WEEK;
    dayOffset += DAYS_PER_WEEK
  ) {
    const weekStart = addDays(start, dayOffset);
    household = draftWeek(household, weekStart);
    const entries = listNights(household, weekStart)
      .filter(night => night.state === 'planned')
      .map(({ date, meal }, index): { date: LocalDate; meal: Meal } => ({
        date,
        meal:
          (dayOffset + index) % NIGHTS_BETWEEN_EATING_OUT === 0
            ? { kind: 'out' }
            : meal,
      }));
    household = applyChange(
      household,
      buildLogChange(household, entries, createContext(weekStart)) ?? {},
    );
  }

  // The last two nights stay open for "Draft my week".
  household = draftWeek(household, today);
  for (const date of listDates(addDays(today, DAYS_PER_WEEK - 2), 2)) {
    household = applyChange(
      household,
      buildPlanDeletion(household, date) ?? {},
    );
  }
  return household;
}
