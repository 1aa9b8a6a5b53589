import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useRef } from 'react';
import { DAYS_PER_WEEK, addDays } from '../../domain/dates';
import { formatLongDate, getMealName } from '../../domain/labels';
import type { MealChoice } from '../../domain/mealChoice';
import { isPlannedDinner } from '../../domain/moving';
import { getNight } from '../../domain/nights';
import type { LocalDate } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { clearPlan, planMeal, planNewIdea } from '../../store/planThunks';
import { selectHousehold, selectToday } from '../../store/selectors';
import type { TileAction } from './ActionTiles';
import MealPickerSheet from './MealPickerSheet';
import MoveSheet from './MoveSheet';
import { createNonDinnerActions } from './nonDinnerActions';

interface PlanSheetProps {
  date: LocalDate;
}

/** The night picker: changes the plan for `date`. */
export default function PlanSheet({ date }: PlanSheetProps) {
  const dispatch = useAppDispatch();
  const { openSheet, closeSheet } = useOverlays();
  const today = useAppSelector(selectToday);
  const night = getNight(useAppSelector(selectHousehold), date);
  const seenDinnerIds = useRef<readonly string[]>([]);

  const planChoice = useCallback(
    (choice: MealChoice) => dispatch(planMeal(date, choice)),
    [date, dispatch],
  );

  function showNewIdea() {
    const nextWeekStart = addDays(today, DAYS_PER_WEEK);
    const weekStart = date < nextWeekStart ? today : nextWeekStart;
    seenDinnerIds.current = dispatch(
      planNewIdea({ date, weekStart, seenDinnerIds: seenDinnerIds.current }),
    );
  }

  const actions: TileAction[] = [
    { label: 'New idea', icon: RefreshCw, onPress: showNewIdea },
    {
      label: 'Move',
      icon: ArrowUpDown,
      isDisabled: !isPlannedDinner(night),
      onPress: () => openSheet(<MoveSheet date={date} />),
    },
    ...createNonDinnerActions(meal => {
      closeSheet();
      planChoice(meal);
    }),
    {
      label: 'Clear',
      icon: Eraser,
      isDisabled: night.state !== 'planned',
      onPress: () => {
        closeSheet();
        dispatch(clearPlan(date));
      },
    },
  ];

  const planText = night.meal
    ? `Planned: ${getMealName(night.meal)}`
    : 'Nothing planned yet';
  return (
    <MealPickerSheet
      title={formatLongDate(date)}
      subtitle={night.isBusy ? `Busy night · ${planText}` : planText}
      night={night}
      actions={actions}
      onChoose={planChoice}
    />
  );
}
