import clsx from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import {
  EFFORT_LABELS,
  FREQUENCY_LABELS,
  formatFixedNight,
  formatPlannedNight,
} from '../../domain/labels';
import { findNextPlannedDate, getDinner } from '../../domain/nights';
import type { Dinner } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatchUpNights, selectToday } from '../../store/selectors';

interface DinnerBadgesProps {
  dinner: Dinner;
  isCompact: boolean;
}

export default function DinnerBadges({ dinner, isCompact }: DinnerBadgesProps) {
  const today = useAppSelector(selectToday);
  const plannedDate = useAppSelector(
    state =>
      findNextPlannedDate(state.household, dinner, today) ??
      selectCatchUpNights(state).find(night => getDinner(night.meal) === dinner)
        ?.date,
  );
  const frequencyLabel =
    dinner.fixedWeekday === null
      ? FREQUENCY_LABELS[dinner.frequencyDays]
      : formatFixedNight(dinner.fixedWeekday);

  // Another night's plan replaces the frequency, so that the buttons below stay still between ideas.
  return (
    <View
      className={clsx(
        'flex-row flex-wrap gap-1.5 self-stretch pt-0.5',
        !isCompact && 'justify-center',
      )}
    >
      <Badge label={EFFORT_LABELS[dinner.effort]} icon={Timer} isOnTint />
      {plannedDate && (
        <Badge
          label={formatPlannedNight(plannedDate, today)}
          tone="primary"
          icon={CalendarDays}
          isOnTint
        />
      )}
      {!plannedDate && !isCompact && (
        <Badge label={frequencyLabel} icon={Repeat} isOnTint />
      )}
    </View>
  );
}
