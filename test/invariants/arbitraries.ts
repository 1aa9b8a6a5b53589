import fc from 'fast-check';
import {
  EFFORTS,
  FREQUENCIES,
  ROTATION_MODES,
  WEEKDAYS,
} from '../../domain/types';
import {
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
} from '../builders';

/** Fixed, so that every run checks the same cases. */
export const SEED = 20270112;

const dinnerFieldsArbitrary = fc.record({
  effort: fc.constantFrom(...EFFORTS),
  frequencyDays: fc.constantFrom(...FREQUENCIES),
  archived: fc.nat(5).map(value => value === 5),
  isFixed: fc.nat(5).map(value => value === 5),
});

/** A dinner's index is its fixed weekday, so no two dinners share one. */
const dinnersArbitrary = fc
  .array(dinnerFieldsArbitrary, { maxLength: 14, size: 'max' })
  .map(rows =>
    rows.map(({ isFixed, ...fields }, index) =>
      buildDinner(`D${index}`, {
        ...fields,
        fixedWeekday: isFixed ? (WEEKDAYS[index] ?? null) : null,
      }),
    ),
  );

/** At most one meal for each date from 12 days before `TODAY` to `lastDayOffset`. */
function createMealsArbitrary(dinnerIds: string[], lastDayOffset: number) {
  return fc.uniqueArray(
    fc.record({
      mealId: fc.constantFrom(...dinnerIds, 'out', 'leftovers'),
      date: fc.integer({ min: -12, max: lastDayOffset }).map(getDate),
      isSkipped: fc.nat(4).map(value => value === 4),
    }),
    { selector: meal => meal.date },
  );
}

/** A valid household around `TODAY`. A plan on a logged date is done. */
export const householdArbitrary = dinnersArbitrary.chain(dinners => {
  const dinnerIds = dinners.map(dinner => dinner.id);
  return fc
    .record({
      loggedMeals: createMealsArbitrary([...dinnerIds, 'deleted-id'], 1),
      plannedMeals: createMealsArbitrary(dinnerIds, 13),
      cycleServed: fc.subarray(dinnerIds),
      busyWeekdays: fc.subarray([...WEEKDAYS]),
      rotationMode: fc.constantFrom(...ROTATION_MODES),
    })
    .map(({ loggedMeals, plannedMeals, cycleServed, ...settings }) =>
      buildHousehold({
        dinners,
        logs: loggedMeals.map(({ mealId, date }) => buildLog(mealId, date)),
        plans: plannedMeals.map(({ mealId, date, isSkipped }) => {
          const isLogged = loggedMeals.some(meal => meal.date === date);
          const unloggedStatus = isSkipped ? 'skipped' : 'planned';
          return buildPlan(mealId, date, {
            status: isLogged ? 'done' : unloggedStatus,
          });
        }),
        cycleServed,
        settings,
      }),
    );
});
