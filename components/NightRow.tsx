import clsx from 'clsx';
import { View } from 'react-native';
import { formatDate } from '../domain/dates';
import { formatLongDate, getMealName } from '../domain/labels';
import type { Night } from '../domain/nights';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import Badge, { type BadgeProps } from './Badge';
import MealTile from './MealTile';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

interface NightRowProps {
  night: Night;
  isToday: boolean;
  onPress: () => void;
  description?: string;
  badge?: BadgeProps;
}

export default function NightRow({
  night,
  isToday,
  onPress,
  description,
  badge,
}: NightRowProps) {
  const isNarrow = useIsNarrow();
  const title = night.meal ? getMealName(night.meal) : 'Open';
  return (
    <Touchable
      accessibilityLabel={[
        formatLongDate(night.date),
        title,
        description,
        badge?.label,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-2.5 py-1.5 pl-2.5 pr-4"
    >
      <View
        className={clsx(
          'min-w-12 items-center rounded-field px-1 pb-0.5 pt-1.5',
          isToday && 'bg-primarySubtle',
        )}
      >
        <ThemedText
          variant="overline"
          color={isToday ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(night.date, 'ddd')}
        </ThemedText>
        <ThemedText
          variant="heading"
          color={isToday ? 'primary' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(night.date, 'D')}
        </ThemedText>
      </View>
      <MealTile meal={night.meal} />
      <View
        className={clsx(
          'flex-1 gap-1 py-1',
          isNarrow ? 'items-start' : 'flex-row items-center',
        )}
      >
        <View className={isNarrow ? 'self-stretch' : 'flex-1'}>
          {night.meal ? (
            <ThemedText variant="rowTitle" numberOfLines={3}>
              {title}
            </ThemedText>
          ) : (
            <ThemedText color="textSecondary">{title}</ThemedText>
          )}
          {description !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {description}
            </ThemedText>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </View>
    </Touchable>
  );
}
