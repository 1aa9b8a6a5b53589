import Eraser from 'lucide-react-native/icons/eraser';
import { formatLongDate, getMealName } from '../../domain/labels';
import { getNight } from '../../domain/nights';
import type { LocalDate } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLogMeal } from '../../hooks/useLogMeal';
import { useOverlays } from '../../hooks/useOverlays';
import { deleteLog } from '../../store/logThunks';
import { selectHousehold } from '../../store/selectors';
import MealPickerSheet from './MealPickerSheet';
import { createNonDinnerActions } from './nonDinnerActions';

interface LogSheetProps {
  date: LocalDate;
}

/** Logs, replaces or removes what was had on `date`. */
export default function LogSheet({ date }: LogSheetProps) {
  const dispatch = useAppDispatch();
  const logMeal = useLogMeal();
  const { closeSheet } = useOverlays();
  const night = getNight(useAppSelector(selectHousehold), date);

  const actions = createNonDinnerActions(meal => {
    closeSheet();
    logMeal(date, meal);
  });
  if (night.state === 'logged') {
    actions.push({
      label: 'Remove',
      icon: Eraser,
      onPress: () => {
        closeSheet();
        dispatch(deleteLog(night.log));
      },
    });
  }

  return (
    <MealPickerSheet
      title={formatLongDate(date)}
      subtitle={
        night.state === 'logged'
          ? `Logged: ${getMealName(night.meal)}`
          : 'What did you have?'
      }
      night={night}
      actions={actions}
      onChoose={choice => logMeal(date, choice)}
    />
  );
}
