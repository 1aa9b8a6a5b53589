import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import type { BadgeProps } from '../../components/Badge';
import FadeIn from '../../components/FadeIn';
import NightRow from '../../components/NightRow';
import { getWeekday } from '../../domain/dates';
import { getDaysSince } from '../../domain/freshness';
import {
  EFFORT_LABELS,
  formatDaysSince,
  formatFixedNight,
} from '../../domain/labels';
import {
  getDinner,
  getNight,
  isSameNight,
  hasEffortConflict,
  isFixedNight,
  type Night,
} from '../../domain/nights';
import type { LocalDate, MealLog } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { selectLogs, selectToday } from '../../store/selectors';
import NightSheet from '../sheets/NightSheet';

const STAGGER_MS = 45;

function getBadge(night: Night): BadgeProps | undefined {
  if (night.state === 'logged') {
    return { label: 'Had', tone: 'success', icon: Check };
  }
  const icon = hasEffortConflict(night) ? TriangleAlert : Zap;
  return night.isBusy ? { label: 'Busy', tone: 'warning', icon } : undefined;
}

function describeDinner(
  night: Night,
  logs: readonly MealLog[],
  today: LocalDate,
) {
  const dinner = getDinner(night.meal);
  if (!dinner) {
    return undefined;
  }
  const effort = EFFORT_LABELS[dinner.effort];
  if (night.state === 'logged') {
    return effort;
  }
  if (isFixedNight(night)) {
    return formatFixedNight(getWeekday(night.date));
  }
  return hasEffortConflict(night)
    ? 'Not a quick dinner'
    : `${effort} · ${formatDaysSince(getDaysSince(logs, dinner, today))}`;
}

interface WeekRowProps {
  date: LocalDate;
  rowIndex: number;
}

function WeekRow({ date, rowIndex }: WeekRowProps) {
  const { openSheet } = useOverlays();
  const today = useAppSelector(selectToday);
  const night = useAppSelector(
    state => getNight(state.household, date),
    isSameNight,
  );
  const description = useAppSelector(state =>
    describeDinner(night, selectLogs(state), today),
  );
  const isDrafted = night.state === 'planned' && night.plan.source === 'draft';

  return (
    <FadeIn isEnabled={isDrafted} delayMs={rowIndex * STAGGER_MS}>
      <NightRow
        night={night}
        isToday={night.date === today}
        description={description}
        badge={getBadge(night)}
        onPress={() => openSheet(<NightSheet date={night.date} />)}
      />
    </FadeIn>
  );
}

export default memo(WeekRow);
