import clsx from 'clsx';
import { View } from 'react-native';
import { WEEKDAYS_FROM_MONDAY, formatWeekday } from '../domain/dates';
import type { Weekday } from '../domain/types';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import ChoicePill from './ChoicePill';

interface WeekdayPickerProps {
  selectedWeekdays: readonly Weekday[];
  onPressWeekday: (weekday: Weekday) => void;
  optionRole: 'radio' | 'checkbox';
}

export default function WeekdayPicker({
  selectedWeekdays,
  onPressWeekday,
  optionRole,
}: WeekdayPickerProps) {
  const isNarrow = useIsNarrow();
  return (
    <View
      className={clsx(
        'flex-row',
        isNarrow ? 'flex-wrap gap-2 px-2.5' : 'justify-evenly',
      )}
    >
      {WEEKDAYS_FROM_MONDAY.map(weekday => (
        <ChoicePill
          key={weekday}
          label={formatWeekday(weekday, isNarrow ? 'ddd' : 'dd')}
          accessibilityLabel={formatWeekday(weekday)}
          accessibilityRole={optionRole}
          isSelected={selectedWeekdays.includes(weekday)}
          onPress={() => onPressWeekday(weekday)}
          className={clsx(isNarrow && 'min-w-14 px-2')}
        />
      ))}
    </View>
  );
}
