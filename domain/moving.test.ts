import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildWriteContext,
  getDate,
} from '../test/builders';
import {
  applyRequiredChange,
  buildPlans,
  formatWeek,
} from '../test/rotationBuilders';
import {
  buildMoveChange,
  buildPushBackChange,
  listMoveTargets,
} from './moving';

const DINNERS = [buildDinner('A'), buildDinner('B'), buildDinner('C')];
const FRIDAY_PIZZA = {
  dinners: [...DINNERS, buildDinner('Pizza', { fixedWeekday: 5 })],
};

/** The first night of `mealIds` is a Tuesday. */
function buildWeek(mealIds, fields = {}) {
  return buildHousehold({
    dinners: DINNERS,
    plans: buildPlans(mealIds),
    ...fields,
  });
}

function buildMoveFromToday(household, dayOffset) {
  return buildMoveChange(
    household,
    TODAY,
    getDate(dayOffset),
    buildWriteContext(),
  );
}

describe('moving a dinner', () => {
  test.each([
    ['to an open night opens its old night', 2, '— B A — — — —'],
    ['to a planned night swaps the two', 1, 'B A — — — — —'],
  ])('%s', (_title, dayOffset, expected) => {
    const household = buildWeek('A B');

    expect(
      formatWeek(
        applyRequiredChange(
          household,
          buildMoveFromToday(household, dayOffset),
        ),
      ),
    ).toBe(expected);
  });

  test('allows a slower dinner on a busy night', () => {
    const household = buildWeek('A', { settings: { busyWeekdays: [3] } });

    expect(
      formatWeek(
        applyRequiredChange(household, buildMoveFromToday(household, 1)),
      ),
    ).toBe('— A — — — — —');
  });

  describe('among out, leftovers, fixed and logged nights', () => {
    const household = buildWeek('A out leftovers Pizza — B', {
      ...FRIDAY_PIZZA,
      logs: [buildLog('C', getDate(4))],
    });

    test('offers only the other open and planned nights of both weeks', () => {
      expect(
        listMoveTargets(household, TODAY, TODAY).map(night => night.date),
      ).toEqual([5, 6, 7, 8, 9, 10, 11, 12, 13].map(getDate));
    });

    test.each([0, 1, 2, 3, 4])('refuses the night %i days ahead', dayOffset => {
      expect(buildMoveFromToday(household, dayOffset)).toBeNull();
    });
  });

  test.each(['—', 'out'])(
    'writes nothing when the source night is "%s"',
    mealId => {
      expect(buildMoveFromToday(buildWeek(mealId), 1)).toBeNull();
    },
  );
});

describe('pushing back a day', () => {
  function applyPushBack(household) {
    return applyRequiredChange(
      household,
      buildPushBackChange(household, TODAY, buildWriteContext()),
    );
  }

  test.each([
    ['stops at the first open night', 'A B — C', {}, '— A B C — — —'],
    [
      'leaves out and leftovers nights',
      'A out B leftovers',
      {},
      '— Out A Leftovers B — —',
    ],
    [
      'leaves a logged night',
      'A',
      { logs: [buildLog('C', getDate(1))] },
      '— C A — — — —',
    ],
    ['leaves a fixed night', 'A B C Pizza', FRIDAY_PIZZA, '— A B Pizza C — —'],
    ['keeps an open fixed night free', 'A B C', FRIDAY_PIZZA, '— A B — C — —'],
  ])('%s', (_title, mealIds, fields, expected) => {
    expect(formatWeek(applyPushBack(buildWeek(mealIds, fields)))).toBe(
      expected,
    );
  });

  test('continues into next week when this week is full', () => {
    expect(
      formatWeek(applyPushBack(buildWeek('A B A B A B C')), getDate(7)),
    ).toBe('C — — — — — —');
  });

  test('writes nothing when no later night is open', () => {
    const household = buildWeek('A B A B A B A B A B A B A B');

    expect(
      buildPushBackChange(household, TODAY, buildWriteContext()),
    ).toBeNull();
  });
});
