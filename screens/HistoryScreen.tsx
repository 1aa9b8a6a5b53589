import ListCard from '../components/ListCard';
import MonthCalendar from '../components/MonthCalendar';
import NightRow from '../components/NightRow';
import StackPage from '../components/StackPage';
import ThemedText from '../components/ThemedText';
import type { LocalDate } from '../domain/types';
import { useOverlays } from '../hooks/useOverlays';
import MonthCounts from './history/MonthCounts';
import { useMonthHistory } from './history/useMonthHistory';
import LogSheet from './sheets/LogSheet';

export default function HistoryScreen() {
  const { openSheet } = useOverlays();
  const { history, calendarProps } = useMonthHistory();
  const openLogSheet = (date: LocalDate) => openSheet(<LogSheet date={date} />);

  return (
    <StackPage title="History">
      <MonthCalendar {...calendarProps} onSelectDate={openLogSheet} />
      <MonthCounts history={history} />
      {history.loggedNights.length === 0 ? (
        <ThemedText color="textSecondary" className="px-4 py-2 text-center">
          Nothing logged this month. Tap a night to add what you had.
        </ThemedText>
      ) : (
        <ListCard>
          {history.loggedNights.map(night => (
            <NightRow
              key={night.date}
              night={night}
              isToday={night.date === calendarProps.today}
              onPress={() => openLogSheet(night.date)}
            />
          ))}
        </ListCard>
      )}
    </StackPage>
  );
}
