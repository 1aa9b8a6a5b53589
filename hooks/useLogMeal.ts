import { useCallback } from 'react';
import { formatNightName, getMealName } from '../domain/labels';
import type { MealChoice } from '../domain/mealChoice';
import { getMealFields, getNight, isSameMeal } from '../domain/nights';
import type { LocalDate } from '../domain/types';
import { logMeal } from '../store/logThunks';
import { toastShown } from '../store/toastSlice';
import { useAppStore } from './useAppStore';
import { useOverlays } from './useOverlays';

/** Returns a function that logs a meal, and asks first when that replaces another. */
export function useLogMeal(): (date: LocalDate, choice: MealChoice) => void {
  const store = useAppStore();
  const { openDialog } = useOverlays();

  return useCallback(
    (date, choice) => {
      const { household, today, toast } = store.getState();
      const night = getNight(household, date);
      const saveLog = () => store.dispatch(logMeal(date, choice));
      if (night.state !== 'logged') {
        saveLog();
        return;
      }
      const loggedText = `“${getMealName(night.meal)}” is already logged for ${formatNightName(date, today)}`;
      if (
        choice.kind !== 'typedName' &&
        isSameMeal(night.log, getMealFields(choice))
      ) {
        // The second tap of a double tap must not replace the first one's undo.
        if (!toast.content?.undoChange) {
          store.dispatch(toastShown({ message: loggedText }));
        }
        return;
      }
      const newName =
        choice.kind === 'typedName' ? choice.name : getMealName(choice);
      openDialog({
        title: 'Replace what you had?',
        message: `${loggedText}. Log “${newName}” instead?`,
        action: { label: 'Replace', onConfirm: saveLog },
      });
    },
    [openDialog, store],
  );
}
