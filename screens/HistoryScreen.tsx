import { useCallback, useDeferredValue } from 'react';
import MonthCalendar from '../components/MonthCalendar';
import StackPage from '../components/StackPage';
import ThemedText from '../components/ThemedText';
import type { LocalDate } from '../domain/types';
import { useOverlays } from '../hooks/useOverlays';
import LoggedNightList from './history/LoggedNightList';
import MonthCounts from './history/MonthCounts';
import { useMonthHistory } from './history/useMonthHistory';
import LogSheet from './sheets/LogSheet';

export default function HistoryScreen() {
  const { openSheet } = useOverlays();
  const { history, calendarProps } = useMonthHistory();
  // The list starts below the fold, so it renders after the calendar has been drawn.
  const listedNights = useDeferredValue(history.loggedNights, []);
  const openLogSheet = useCallback(
    (date: LocalDate) => openSheet(<LogSheet date={date} />),
    [openSheet],
  );

  return (
    <StackPage title="History">
      <MonthCalendar {...calendarProps} onSelectDate={openLogSheet} />
      <MonthCounts history={history} />
      {history.loggedNights.length === 0 ? (
        <ThemedText color="textSecondary" className="px-4 py-2 text-center">
          Nothing logged this month. Tap a night to add what you had.
        </ThemedText>
      ) : (
        <LoggedNightList
          nights={listedNights}
          today={calendarProps.today}
          onSelectDate={openLogSheet}
        />
      )}
    </StackPage>
  );
}
