import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { getFreshness } from '../domain/freshness';
import { formatDaysSince } from '../domain/labels';
import type { MenuEntry } from '../domain/menu';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import Badge, { type BadgeProps } from './Badge';
import FreshnessBar from './FreshnessBar';
import MealTile from './MealTile';
import NameWithDetail from './NameWithDetail';
import Touchable from './Touchable';

const DUE_BADGE: BadgeProps = { label: 'Due', tone: 'primary' };

interface DinnerRowProps
  extends
    MenuEntry,
    Pick<
      ComponentProps<typeof Touchable>,
      'accessibilityActions' | 'onAccessibilityAction'
    > {
  onPress: () => void;
  /** Replaces the "Due" badge. */
  badge?: BadgeProps;
}

export default function DinnerRow({
  dinner,
  daysSince,
  badge,
  ...touchableProps
}: DinnerRowProps) {
  const freshness = getFreshness(dinner, daysSince);
  const isDue = freshness.level === 'due' && !dinner.archived;
  const shownBadge = badge ?? (isDue ? DUE_BADGE : undefined);
  const isStacked = useIsNarrow() && badge !== undefined;
  const daysText = formatDaysSince(daysSince);
  return (
    <Touchable
      accessibilityLabel={[dinner.name, daysText, shownBadge?.label]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 px-4 py-3.5"
      {...touchableProps}
    >
      <MealTile meal={{ kind: 'dinner', dinner }} />
      <View className="flex-1 gap-1.5">
        <View
          className={
            isStacked
              ? 'items-start gap-1'
              : 'min-h-6 flex-row items-center gap-2'
          }
        >
          <NameWithDetail
            name={dinner.name}
            detail={daysText}
            nameVariant="rowTitle"
            detailVariant="body"
            className={isStacked ? 'self-stretch' : 'min-w-0 flex-1'}
          />
          {shownBadge && <Badge {...shownBadge} />}
        </View>
        {!dinner.archived && <FreshnessBar freshness={freshness} />}
      </View>
    </Touchable>
  );
}
