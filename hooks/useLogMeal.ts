import { useCallback } from 'react';
import { formatNightName, getMealName } from '../domain/labels';
import type { MealChoice } from '../domain/mealChoice';
import { getMealFields, getNight, isSameMeal } from '../domain/nights';
import type { LocalDate } from '../domain/types';
import { logMeal } from '../store/logThunks';
import { useAppStore } from './useAppStore';
import { useOverlays } from './useOverlays';

/** Returns a function that logs a meal, and asks first when that replaces another. */
export function useLogMeal(): (date: LocalDate, choice: MealChoice) => void {
  const store = useAppStore();
  const { openDialog } = useOverlays();

  return useCallback(
    (date, choice) => {
      const { household, today } = store.getState();
      const night = getNight(household, date);
      const saveLog = () => store.dispatch(logMeal(date, choice));
      if (night.state !== 'logged') {
        saveLog();
        return;
      }
      if (
        choice.kind !== 'typedName' &&
        isSameMeal(night.log, getMealFields(choice))
      ) {
        return;
      }
      const newName =
        choice.kind === 'typedName' ? choice.name : getMealName(choice);
      openDialog({
        title: 'Replace what you had?',
        message: `“${getMealName(night.meal)}” is logged for ${formatNightName(date, today)}. Log “${newName}” instead?`,
        action: { label: 'Replace', onConfirm: saveLog },
      });
    },
    [openDialog, store],
  );
}
