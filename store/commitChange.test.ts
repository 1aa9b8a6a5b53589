import { TODAY, buildDinner, buildMeal } from '../test/builders';
import { launchStore } from '../test/testStore';
import { logMeal } from './logThunks';

test('a committed change is in both the database and the store', async () => {
  const { store, readDatabase } = await launchStore({
    dinners: [buildDinner('Tacos')],
  });

  store.dispatch(logMeal(TODAY, buildMeal('Tacos')));

  expect(readDatabase().logs).toMatchObject([
    { date: TODAY, dinnerId: 'Tacos' },
  ]);
  expect(store.getState().household).toEqual(readDatabase());
});
