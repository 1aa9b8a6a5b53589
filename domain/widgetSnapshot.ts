import { DAYS_PER_WEEK, formatDate, listDates } from './dates';
import { getDinnerSymbol } from './dinnerSymbol';
import { NEVER, getDaysSince } from './freshness';
import { formatDaysSince, getMealName, getMealSummary } from './labels';
import { getDinner, getNight } from './nights';
import { rankTopDinner } from './ranking';
import { getTonight } from './tonight';
import type { Household, LocalDate, Meal, RecordedMeal } from './types';

/** What the Tonight and lock-screen widgets draw. */
export interface WidgetDisplay {
  state: 'dinner' | 'had' | 'out' | 'empty';
  /** An emoji, a capital letter, or empty for the app's mark. */
  symbol: string;
  title: string;
  detail: string;
}

export interface WidgetNight {
  date: LocalDate;
  planned: string | null;
  had: string | null;
  weekdayLabel: string;
  /** The night's text in the This Week widget. */
  summary: string;
  /** The dinner that Tonight shows on `date`. `days` is null for "Never". */
  tonight: { name: string; days: number | null } | null;
  display: WidgetDisplay;
}

/** Swift and Kotlin decode this shape; test/fixtures/widget-snapshot.json pins it. */
export interface WidgetSnapshot {
  today: LocalDate;
  isPro: boolean;
  tonight: WidgetNight['tonight'];
  week: WidgetNight[];
}

const MEAL_SYMBOLS = { out: '🍽️', leftovers: '🥡', deleted: '🍽️' };

function getMealDisplay(
  meal: RecordedMeal,
  isLogged: boolean,
  daysSince: number,
): WidgetDisplay {
  const title = getMealName(meal);
  const symbol =
    meal.kind === 'dinner' ? getDinnerSymbol(title) : MEAL_SYMBOLS[meal.kind];
  if (isLogged) {
    return { state: 'had', symbol, title, detail: 'Had tonight' };
  }
  return meal.kind === 'dinner'
    ? { state: 'dinner', symbol, title, detail: formatDaysSince(daysSince) }
    : { state: 'out', symbol, title, detail: 'Planned' };
}

function getEmptyDisplay(household: Household): WidgetDisplay {
  const title =
    household.dinners.length > 0
      ? 'Every dinner is archived'
      : 'Add your first dinner';
  return { state: 'empty', symbol: '', title, detail: '' };
}

function findSuggestion(household: Household, date: LocalDate): Meal | null {
  return getTonight(household, date, rankTopDinner).candidates[0] ?? null;
}

function buildWidgetNight(household: Household, date: LocalDate): WidgetNight {
  const night = getNight(household, date);
  const summary = getMealSummary(night.meal);
  // With an empty menu Tonight shows the first-run screen, whatever the night holds.
  const meal =
    household.dinners.length > 0
      ? (night.meal ?? findSuggestion(household, date))
      : null;
  const dinner = getDinner(meal);
  const daysSince = dinner ? getDaysSince(household.logs, dinner, date) : NEVER;
  return {
    date,
    planned: night.state === 'planned' ? summary : null,
    had: night.state === 'logged' ? summary : null,
    weekdayLabel: formatDate(date, 'ddd'),
    summary,
    tonight: dinner
      ? { name: dinner.name, days: daysSince === NEVER ? null : daysSince }
      : null,
    display: meal
      ? getMealDisplay(meal, night.state === 'logged', daysSince)
      : getEmptyDisplay(household),
  };
}

export function buildWidgetSnapshot(
  household: Household,
  today: LocalDate,
): WidgetSnapshot {
  const week = listDates(today, DAYS_PER_WEEK).map(date =>
    buildWidgetNight(household, date),
  );
  return {
    today,
    isPro: household.settings.proActive,
    tonight: week[0]?.tonight ?? null,
    week,
  };
}
