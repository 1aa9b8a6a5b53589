import clsx from 'clsx';
import { View } from 'react-native';
import { formatDate } from '../domain/dates';
import { formatLongDate, getMealName } from '../domain/labels';
import type { LocalDate, RecordedMeal } from '../domain/types';
import MealSymbol from './MealSymbol';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  meal: RecordedMeal | undefined;
  onPress: () => void;
}

export default function CalendarDay({
  date,
  today,
  meal,
  onPress,
}: CalendarDayProps) {
  const isFuture = date > today;
  return (
    <Touchable
      accessibilityLabel={`${formatLongDate(date)}, ${meal ? getMealName(meal) : 'nothing logged'}`}
      // Travel can leave a log after today, which must stay removable.
      disabled={isFuture && !meal}
      isDimmed={false}
      onPress={onPress}
      className={clsx(
        'items-center rounded-field py-1',
        date === today && 'bg-primarySubtle',
      )}
    >
      <ThemedText
        variant="caption"
        color={date === today ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.5}
      >
        {formatDate(date, 'D')}
      </ThemedText>
      <View className="h-7 items-center justify-center">
        {meal && <MealSymbol meal={meal} size={20} />}
        {!meal && !isFuture && (
          <View className="h-1.5 w-1.5 rounded-full bg-border" />
        )}
      </View>
    </Touchable>
  );
}
