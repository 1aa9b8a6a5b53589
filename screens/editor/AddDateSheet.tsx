import MonthCalendar from '../../components/MonthCalendar';
import Sheet from '../../components/Sheet';
import type { Dinner } from '../../domain/types';
import { useLogMeal } from '../../hooks/useLogMeal';
import { useOverlays } from '../../hooks/useOverlays';
import { useMonthHistory } from '../history/useMonthHistory';

interface AddDateSheetProps {
  dinner: Dinner;
}

export default function AddDateSheet({ dinner }: AddDateSheetProps) {
  const { closeSheet } = useOverlays();
  const logMeal = useLogMeal();
  const { calendarProps } = useMonthHistory();
  return (
    <Sheet title="When did you have it?" subtitle={dinner.name}>
      <MonthCalendar
        {...calendarProps}
        onSelectDate={date => {
          closeSheet();
          logMeal(date, { kind: 'dinner', dinner });
        }}
      />
    </Sheet>
  );
}
