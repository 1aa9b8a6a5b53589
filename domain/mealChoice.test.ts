import {
  buildDinner,
  buildHousehold,
  buildMeal,
  buildWriteContext,
} from '../test/builders';
import { resolveMealChoice } from './mealChoice';

function resolveTypedName(name, dinners) {
  return resolveMealChoice(
    buildHousehold({ dinners }),
    { kind: 'typedName', name },
    buildWriteContext(),
  );
}

test('a typed name that is on the menu resolves to that dinner', () => {
  expect(resolveTypedName('tacos', [buildDinner('Tacos')])).toEqual({
    meal: buildMeal('Tacos'),
    menuChange: {},
  });
});

test('a new typed name adds a dinner with the default fields', () => {
  const { meal, menuChange } = resolveTypedName(' Chili ', []);

  expect(meal.dinner).toMatchObject({
    name: 'Chili',
    effort: 'medium',
    frequencyDays: 14,
  });
  expect(menuChange.dinners.save).toEqual([meal.dinner]);
});

test('the typed name of an archived dinner unarchives it', () => {
  const { menuChange } = resolveTypedName('tacos', [
    buildDinner('Tacos', { archived: true }),
  ]);

  expect(menuChange.dinners.save).toEqual([buildDinner('Tacos')]);
});
