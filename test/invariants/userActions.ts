import fc from 'fast-check';
import { addDays } from '../../domain/dates';
import { BLANK_DINNER_FORM, getDinnerForm } from '../../domain/dinnerForm';
import { listActiveDinners } from '../../domain/dinnerLookup';
import type { MealChoice } from '../../domain/mealChoice';
import { EFFORTS, ROTATION_MODES, WEEKDAYS } from '../../domain/types';
import {
  addDinners,
  deleteDinner,
  updateDinner,
} from '../../store/dinnerThunks';
import {
  confirmCatchUpNights,
  deleteLog,
  logMeal,
  skipPlan,
} from '../../store/logThunks';
import {
  clearPlan,
  draftWeek,
  movePlan,
  planMeal,
  planNewIdea,
  pushPlanBack,
} from '../../store/planThunks';
import type { AppThunk, RootState } from '../../store/rootReducer';
import { setRotationMode } from '../../store/settingsThunks';

const UNDOABLE_ACTION_TYPES = [
  'logMeal',
  'deleteLog',
  'confirmCatchUpNights',
  'skipPlan',
  'planMeal',
  'clearPlan',
  'draftWeek',
  'planNewIdea',
  'movePlan',
  'pushPlanBack',
  'addDinners',
  'updateDinner',
  'deleteDinner',
  'setRotationMode',
] as const;

/** Plain data, so that a counterexample prints readably. Each action reads the fields it needs. */
export const userActionArbitrary = fc.record({
  type: fc.constantFrom(...UNDOABLE_ACTION_TYPES),
  rowIndex: fc.nat(30),
  dayOffset: fc.nat(13),
  targetDayOffset: fc.nat(13),
  mealKind: fc.constantFrom('dinner', 'typedName', 'out', 'leftovers'),
  name: fc.constantFrom('d0', 'Борщ', 'борщ', ' Crêpes ', "Mum's 100% 🌮"),
  dinnerFields: fc.record({
    effort: fc.constantFrom(...EFFORTS),
    archived: fc.boolean(),
    fixedWeekday: fc.option(fc.constantFrom(...WEEKDAYS), { freq: 2 }),
    notes: fc.string({ unit: 'binary' }),
    lastHadDays: fc.constantFrom(3, 14, null),
  }),
  rotationMode: fc.constantFrom(...ROTATION_MODES),
});

type UserAction =
  typeof userActionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickRow<Row>(rows: readonly Row[], index: number): Row | undefined {
  return rows[index % rows.length];
}

function getMealChoice(
  { mealKind, rowIndex, name }: UserAction,
  { household }: RootState,
): MealChoice {
  if (mealKind === 'out' || mealKind === 'leftovers') {
    return { kind: mealKind };
  }
  const dinner = pickRow(listActiveDinners(household.dinners), rowIndex);
  return mealKind === 'dinner' && dinner
    ? { kind: 'dinner', dinner }
    : { kind: 'typedName', name };
}

function createThunk(
  action: UserAction,
  state: RootState,
): AppThunk<unknown> | undefined {
  const { household, today } = state;
  const pastDate = addDays(today, -action.dayOffset);
  const date = addDays(today, action.dayOffset);
  const weekStart = addDays(today, action.dayOffset < 7 ? 0 : 7);
  const dinner = pickRow(household.dinners, action.rowIndex);
  const log = pickRow(household.logs, action.rowIndex);
  switch (action.type) {
    case 'logMeal':
      return logMeal(pastDate, getMealChoice(action, state));
    case 'deleteLog':
      return log && deleteLog(log);
    case 'confirmCatchUpNights':
      return confirmCatchUpNights();
    case 'skipPlan':
      return skipPlan(pastDate);
    case 'planMeal':
      return planMeal(date, getMealChoice(action, state));
    case 'clearPlan':
      return clearPlan(date);
    case 'draftWeek':
      return draftWeek(weekStart);
    case 'planNewIdea':
      return planNewIdea({ date, weekStart, seenDinnerIds: [] });
    case 'movePlan':
      return movePlan(date, addDays(today, action.targetDayOffset));
    case 'pushPlanBack':
      return pushPlanBack(date);
    case 'addDinners':
      return addDinners([
        { ...BLANK_DINNER_FORM, ...action.dinnerFields, name: action.name },
      ]);
    case 'updateDinner':
      return (
        dinner &&
        updateDinner(dinner.id, {
          ...getDinnerForm(dinner),
          ...action.dinnerFields,
        })
      );
    case 'deleteDinner':
      return dinner && deleteDinner(dinner.id);
    case 'setRotationMode':
      return setRotationMode(action.rotationMode);
  }
}

/** Does nothing when `action` needs a row and the table is empty. */
export function performUserAction(action: UserAction): AppThunk {
  return (dispatch, getState) => {
    const thunk = createThunk(action, getState());
    if (thunk) {
      dispatch(thunk);
    }
  };
}
