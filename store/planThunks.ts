import { applyChange, type HouseholdChange } from '../domain/change';
import { formatDate } from '../domain/dates';
import { buildDraft } from '../domain/draft';
import { describeDraft } from '../domain/draftMessage';
import {
  capitalizeFirstLetter,
  formatNightName,
  getMealName,
} from '../domain/labels';
import { resolveMealChoice, type MealChoice } from '../domain/mealChoice';
import { buildMoveChange, buildPushBackChange } from '../domain/moving';
import { buildNewIdea, type NewIdeaRequest } from '../domain/newIdea';
import { getNight, hasEffortConflict } from '../domain/nights';
import { buildPlanChange, buildPlanDeletion } from '../domain/planning';
import { buildShareText } from '../domain/shareText';
import type { Household, LocalDate } from '../domain/types';
import { commitChange, getWriteInputs, showError } from './commitChange';
import type { AppThunk } from './rootReducer';
import { toastShown } from './toastSlice';

/** Names each busy night on which `change` puts a slower dinner. */
function describeEffortConflicts(
  household: Household,
  change: HouseholdChange | null,
): string {
  const nextHousehold = applyChange(household, change ?? {});
  return (change?.plans?.save ?? [])
    .filter(plan => hasEffortConflict(getNight(nextHousehold, plan.date)))
    .map(
      plan =>
        `${formatDate(plan.date, 'dddd')} is busy and its dinner isn’t quick`,
    )
    .join('\n');
}

export function planMeal(date: LocalDate, choice: MealChoice): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const { meal, menuChange } = resolveMealChoice(household, choice, context);
    const planChange = buildPlanChange(household, date, meal, context);
    const change = planChange && { ...planChange, ...menuChange };
    dispatch(
      commitChange(change, {
        message: `${getMealName(meal)} planned for ${formatNightName(date, context.today)}`,
        detail: describeEffortConflicts(household, change),
      }),
    );
  };
}

export function clearPlan(date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    const { household, today } = getState();
    dispatch(
      commitChange(buildPlanDeletion(household, date), {
        message: `${capitalizeFirstLetter(formatNightName(date, today))} is open again`,
      }),
    );
  };
}

export function draftWeek(weekStart: LocalDate): AppThunk {
  return (dispatch, getState) => {
    const { household, context } = dispatch(getWriteInputs());
    const draft = buildDraft(household, weekStart, context);
    const summary = describeDraft(draft);
    // After a double tap the first tap's toast has these reasons and holds the undo.
    const isAlreadyShown = getState().toast.content?.detail === summary.detail;
    if (draft.change) {
      dispatch(commitChange(draft.change, summary));
    } else if (draft.unfilledNights.length > 0 && !isAlreadyShown) {
      dispatch(toastShown(summary));
    }
  };
}

/** Returns the `seenDinnerIds` to pass with the next request for the same night. */
export function planNewIdea(
  request: NewIdeaRequest,
): AppThunk<readonly string[]> {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const nightName = formatNightName(request.date, context.today);
    const idea = buildNewIdea(household, request, context);
    if (!idea) {
      const dinnerKind = getNight(household, request.date).isBusy
        ? 'quick dinner'
        : 'dinner';
      dispatch(
        toastShown({
          message: `No other ${dinnerKind} to suggest for ${nightName}`,
        }),
      );
      return request.seenDinnerIds;
    }
    const message = `${idea.dinner.name} planned for ${nightName}`;
    return dispatch(commitChange(idea.change, { message }))
      ? idea.seenDinnerIds
      : request.seenDinnerIds;
  };
}

export function movePlan(
  sourceDate: LocalDate,
  targetDate: LocalDate,
): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const change = buildMoveChange(household, sourceDate, targetDate, context);
    const verb =
      getNight(household, targetDate).state === 'open'
        ? 'Moved to'
        : 'Swapped with';
    dispatch(
      commitChange(change, {
        message: `${verb} ${formatNightName(targetDate, context.today)}`,
        detail: describeEffortConflicts(household, change),
      }),
    );
  };
}

export function pushPlanBack(date: LocalDate): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const change = buildPushBackChange(household, date, context);
    dispatch(
      commitChange(change, {
        message: 'Pushed back a day',
        detail: describeEffortConflicts(household, change),
      }),
    );
  };
}

export function shareWeek(weekStart: LocalDate): AppThunk<Promise<void>> {
  return async (dispatch, getState, { shareText }) => {
    try {
      await shareText(buildShareText(getState().household, weekStart));
    } catch {
      dispatch(showError('Couldn’t open the share sheet', 'Please try again.'));
    }
  };
}
