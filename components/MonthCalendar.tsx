import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import {
  DAYS_PER_WEEK,
  WEEKDAYS_FROM_MONDAY,
  formatDate,
  formatWeekday,
  getMonthStart,
  getWeekday,
  listMonthDates,
} from '../domain/dates';
import type { LocalDate } from '../domain/types';
import { useIsNarrow } from '../hooks/useLayoutMetrics';
import CalendarDay from './CalendarDay';
import Card from './Card';
import IconButton from './IconButton';
import ThemedText from './ThemedText';
import type { LoggedNight } from '../domain/nights';

/** Returns rows of seven cells from Monday, with null for the days of other months. */
function listCalendarRows(monthStart: LocalDate): (LocalDate | null)[][] {
  const dates = listMonthDates(monthStart);
  const leadingCount = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(monthStart));
  const rowCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    WEEKDAYS_FROM_MONDAY.map(
      (_weekday, columnIndex) =>
        dates[rowIndex * DAYS_PER_WEEK + columnIndex - leadingCount] ?? null,
    ),
  );
}

interface MonthCalendarProps {
  monthStart: LocalDate;
  today: LocalDate;
  loggedNights: readonly LoggedNight[];
  onChangeMonth: (monthStart: LocalDate) => void;
  /** Dates up to `today` can be selected, and later dates that have a log. */
  onSelectDate: (date: LocalDate) => void;
}

export default function MonthCalendar({
  monthStart,
  today,
  loggedNights,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps) {
  // On a narrow screen the card extends into the gutters to keep 44-point days.
  const isNarrow = useIsNarrow();
  return (
    <Card className={clsx('pb-2 pt-1.5', isNarrow ? '-mx-3.5' : 'px-1.5')}>
      <View className="flex-row items-center px-0.5">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          accessibilityLabel="Previous month"
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <ThemedText
          variant="rowTitle"
          accessibilityRole="header"
          className="flex-1 text-center"
        >
          {formatDate(monthStart, 'MMMM YYYY')}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          accessibilityLabel="Next month"
          isDisabled={monthStart >= getMonthStart(today)}
          onPress={() => onChangeMonth(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <ThemedText
            key={weekday}
            variant="badge"
            color="textSecondary"
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'dd').charAt(0)}
          </ThemedText>
        ))}
      </View>
      {listCalendarRows(monthStart).map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {row.map((date, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {date && (
                <CalendarDay
                  date={date}
                  today={today}
                  meal={loggedNights.find(night => night.date === date)?.meal}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
