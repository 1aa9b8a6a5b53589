import { formatDate } from './dates';
import { getMealSummary } from './labels';
import { listNights } from './nights';
import type { Household, LocalDate } from './types';

export function buildShareText(
  household: Household,
  weekStart: LocalDate,
): string {
  const dayLines = listNights(household, weekStart).map(
    night => `${formatDate(night.date, 'ddd')} – ${getMealSummary(night.meal)}`,
  );
  return [`Week of ${formatDate(weekStart, 'ddd D MMM')}`, ...dayLines].join(
    '\n',
  );
}
