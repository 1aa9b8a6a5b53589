import { useMemo, useState } from 'react';
import { getMonthStart } from '../../domain/dates';
import { getMonthHistory } from '../../domain/history';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHousehold, selectToday } from '../../store/selectors';

/** Returns the shown month's history and the props that page a `MonthCalendar` through it. */
export function useMonthHistory() {
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const history = useMemo(
    () => getMonthHistory(household, monthStart),
    [household, monthStart],
  );
  return {
    history,
    calendarProps: {
      monthStart,
      today,
      loggedNights: history.loggedNights,
      onChangeMonth: setMonthStart,
    },
  };
}
