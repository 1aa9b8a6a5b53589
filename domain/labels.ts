import pluralize from 'pluralize';
import {
  DAYS_PER_WEEK,
  addDays,
  countDaysBetween,
  formatDate,
  formatWeekday,
} from './dates';
import { NEVER } from './freshness';
import type {
  Effort,
  FrequencyDays,
  LocalDate,
  MealLog,
  RecordedMeal,
  Weekday,
} from './types';

export const EFFORT_LABELS: Record<Effort, string> = {
  quick: 'Quick',
  medium: 'Medium',
  involved: 'Involved',
};

export const FREQUENCY_LABELS: Record<FrequencyDays, string> = {
  7: 'Weekly',
  14: 'Every 2 weeks',
  30: 'Monthly',
  60: 'Occasionally',
};

const MEAL_NAMES = {
  out: 'Eating out',
  leftovers: 'Leftovers',
  deleted: 'Deleted dinner',
};

export function formatCount(count: number, noun: string): string {
  return pluralize(noun, count, true);
}

export function formatDaysSince(daysSince: number): string {
  return daysSince === NEVER ? 'Never' : formatCount(daysSince, 'day');
}

export function getMealName(meal: RecordedMeal): string {
  return meal.kind === 'dinner' ? meal.dinner.name : MEAL_NAMES[meal.kind];
}

/** The short form for shared text and widgets. A null `meal` is an open night. */
export function getMealSummary(meal: RecordedMeal | null): string {
  if (!meal) {
    return '—';
  }
  return meal.kind === 'out' ? 'Out' : getMealName(meal);
}

/** "Tuesday 12 January" */
export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'dddd D MMMM');
}

/** "12 Jan", with the year when it is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isSameYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');
  return formatDate(date, isSameYear ? 'D MMM' : 'D MMM YYYY');
}

/** "Sat 12 Dec" or "Around 14 Nov" */
export function formatLogDate(log: MealLog, today: LocalDate): string {
  const prefix = log.approximate ? 'Around' : formatDate(log.date, 'ddd');
  return `${prefix} ${formatShortDate(log.date, today)}`;
}

/**
 * Names a night inside a sentence: "tonight", "yesterday", a weekday within six
 * days of `today`, and otherwise "Tue 19 Jan".
 */
export function formatNightName(
  date: LocalDate,
  today: LocalDate,
  weekdayTemplate: 'ddd' | 'dddd' = 'dddd',
): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) {
    return 'tonight';
  }
  if (dayOffset === -1) {
    return 'yesterday';
  }
  return Math.abs(dayOffset) < DAYS_PER_WEEK
    ? formatDate(date, weekdayTemplate)
    : `${formatDate(date, 'ddd')} ${formatShortDate(date, today)}`;
}

/** "Planned Thu" */
export function formatPlannedNight(date: LocalDate, today: LocalDate): string {
  return `Planned ${formatNightName(date, today, 'ddd')}`;
}

/** "Every Friday" */
export function formatFixedNight(weekday: Weekday): string {
  return `Every ${formatWeekday(weekday)}`;
}

/** "12 – 18 January" or "28 Jan – 3 Feb" */
export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  return formatDate(weekStart, 'M') === formatDate(weekEnd, 'M')
    ? `${formatDate(weekStart, 'D')} – ${formatDate(weekEnd, 'D MMMM')}`
    : `${formatDate(weekStart, 'D MMM')} – ${formatDate(weekEnd, 'D MMM')}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
