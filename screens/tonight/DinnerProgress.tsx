import { View } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import FreshnessBar from '../../components/FreshnessBar';
import ThemedText from '../../components/ThemedText';
import { NEVER, getDaysSince, getFreshness } from '../../domain/freshness';
import { formatDaysSince, formatNightName } from '../../domain/labels';
import { findNextPlannedDate } from '../../domain/nights';
import type { Dinner, FrequencyDays } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrow } from '../../hooks/useLayoutMetrics';
import { useOverlays } from '../../hooks/useOverlays';
import { selectHousehold, selectToday } from '../../store/selectors';
import NightSheet from '../sheets/NightSheet';

const INTERVAL_LABELS: Record<FrequencyDays, string> = {
  7: 'a week',
  14: '2 weeks',
  30: 'a month',
  60: '2 months',
};

interface DinnerProgressProps {
  dinner: Dinner;
  isLogged: boolean;
}

/** The lower half of tonight's card: days since, the bar and the dinner's notes. */
export default function DinnerProgress({
  dinner,
  isLogged,
}: DinnerProgressProps) {
  const { openSheet } = useOverlays();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const freshness = getFreshness(
    dinner,
    getDaysSince(household.logs, dinner, today),
  );
  const laterDate = isLogged
    ? findNextPlannedDate(household, dinner, today)
    : undefined;
  const recentText = useIsNarrow() ? 'ago' : 'since you had it';
  const sinceText = freshness.daysSince === NEVER ? 'logged' : recentText;

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View
          accessible
          className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5"
        >
          <ThemedText variant="statistic">
            {formatDaysSince(freshness.daysSince)}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="textSecondary"
            className={isLogged ? 'ml-auto' : undefined}
          >
            {isLogged
              ? `Due again in ${INTERVAL_LABELS[dinner.frequencyDays]}`
              : sinceText}
          </ThemedText>
        </View>
        {freshness.level === 'due' && <Badge label="Due" tone="primary" />}
      </View>
      <FreshnessBar freshness={freshness} isLarge />
      {dinner.notes !== null && (
        <ThemedText variant="caption" color="textSecondary">
          {dinner.notes}
        </ThemedText>
      )}
      {laterDate && (
        <Button
          label={`Also planned for ${formatNightName(laterDate, today)}. Change it?`}
          variant="link"
          onPress={() => openSheet(<NightSheet date={laterDate} />)}
          className="-mb-3 self-start"
        />
      )}
    </>
  );
}
