import { formatDate } from './dates';
import type { DraftResult } from './draft';
import { formatCount } from './labels';
import type { Night } from './nights';

/** "Thursday needs …" or "Monday, Tuesday and Thursday need …". Empty for no `nights`. */
function describeNeed(nights: readonly Night[], need: string): string[] {
  const names = nights.map(night => formatDate(night.date, 'dddd'));
  const lastName = names.pop();
  if (!lastName) {
    return [];
  }
  return names.length === 0
    ? [`${lastName} needs ${need}`]
    : [`${names.join(', ')} and ${lastName} need ${need}`];
}

export function describeDraft({ plannedCount, unfilledNights }: DraftResult): {
  message: string;
  detail: string;
} {
  const busyNights = unfilledNights.filter(night => night.isBusy);
  const otherNights = unfilledNights.filter(night => !night.isBusy);
  return {
    message:
      plannedCount > 0
        ? `Planned ${formatCount(plannedCount, 'night')}`
        : 'Nothing planned',
    detail: [
      ...describeNeed(busyNights, 'a quick dinner'),
      ...describeNeed(otherNights, 'more dinners on your menu'),
    ].join('\n'),
  };
}
