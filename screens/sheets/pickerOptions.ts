import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import type { BadgeProps } from '../../components/Badge';
import { addDays } from '../../domain/dates';
import { formatPlannedNight } from '../../domain/labels';
import type { MenuEntry } from '../../domain/menu';
import {
  findNextPlannedDate,
  getDinner,
  type Night,
} from '../../domain/nights';
import type { Household, LocalDate } from '../../domain/types';

const HAD_BADGE: BadgeProps = { label: 'Had', tone: 'success', icon: Check };
const PLANNED_BADGE: BadgeProps = { ...HAD_BADGE, label: 'Planned' };
const QUICK_BADGE: BadgeProps = { label: 'Quick', tone: 'warning', icon: Zap };

export interface PickerOption extends MenuEntry {
  badge?: BadgeProps;
}

/**
 * Keeps the menu's order within three groups: the night's own dinner and, on a busy
 * night, the quick ones; the other free dinners; and those planned for another night.
 */
export function listPickerOptions(
  household: Household,
  entries: readonly MenuEntry[],
  night: Night,
  today: LocalDate,
): PickerOption[] {
  const isPlanning = night.date >= today && night.state !== 'logged';
  const currentDinner = getDinner(night.meal);
  const yesterday = addDays(today, -1);
  const leading: PickerOption[] = [];
  const free: PickerOption[] = [];
  const plannedElsewhere: PickerOption[] = [];

  for (const entry of entries) {
    const plannedDate =
      isPlanning && findNextPlannedDate(household, entry.dinner, yesterday);
    if (entry.dinner === currentDinner) {
      leading.unshift({
        ...entry,
        badge: night.state === 'logged' ? HAD_BADGE : PLANNED_BADGE,
      });
    } else if (plannedDate) {
      plannedElsewhere.push({
        ...entry,
        badge: {
          label: formatPlannedNight(plannedDate, today),
        },
      });
    } else if (isPlanning && night.isBusy && entry.dinner.effort === 'quick') {
      leading.push({ ...entry, badge: QUICK_BADGE });
    } else {
      free.push(entry);
    }
  }
  return [...leading, ...free, ...plannedElsewhere];
}
