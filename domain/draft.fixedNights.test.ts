import { TODAY, buildHousehold, getDate } from '../test/builders';
import {
  applyDraft,
  buildMenuRows,
  buildPlans,
  formatWeek,
} from '../test/rotationBuilders';
import { getMealName } from './labels';
import { getTonight } from './tonight';

const FRIDAY = getDate(3);

/** Pizza is slow, fixed to Friday and was had yesterday. */
function buildPizzaHousehold(fields = {}, pizzaFields = {}) {
  return buildHousehold({
    ...buildMenuRows(
      { A: 20, B: 10, C: 5, Pizza: 1 },
      { Pizza: { fixedWeekday: 5, ...pizzaFields } },
    ),
    ...fields,
  });
}

function getFirstCandidateName(household, date) {
  return getMealName(getTonight(household, date).candidates[0]);
}

test.each([
  ['an ordinary night', { busyWeekdays: [] }],
  ['a busy night', { busyWeekdays: [5] }],
  ['in favourites mode', { rotationMode: 'favourites' }],
])(
  'the draft puts a fixed dinner on its weekday and nowhere else: %s',
  (_title, settings) => {
    expect(formatWeek(applyDraft(buildPizzaHousehold({ settings })))).toBe(
      'A B C Pizza A B C',
    );
  },
);

test('the draft omits a fixed dinner whose night is taken', () => {
  expect(
    formatWeek(
      applyDraft(buildPizzaHousehold({ plans: buildPlans('— — — out') })),
    ),
  ).toBe('A B C Out A B C');
});

test('the draft omits an archived fixed dinner', () => {
  expect(
    formatWeek(applyDraft(buildPizzaHousehold({}, { archived: true }))),
  ).toBe('A B C A B C A');
});

test('a menu of only a fixed dinner fills only its night', () => {
  const household = buildHousehold(
    buildMenuRows({ Pizza: 1 }, { Pizza: { fixedWeekday: 5 } }),
  );

  expect(formatWeek(applyDraft(household))).toBe('— — — Pizza — — —');
});

test('a fixed dinner is the first candidate on its weekday only', () => {
  expect(getFirstCandidateName(buildPizzaHousehold(), FRIDAY)).toBe('Pizza');
  expect(getFirstCandidateName(buildPizzaHousehold(), TODAY)).toBe('A');
});

test('a plan outranks the fixed dinner on Tonight', () => {
  expect(
    getFirstCandidateName(
      buildPizzaHousehold({ plans: buildPlans('— — — C') }),
      FRIDAY,
    ),
  ).toBe('C');
});

test('the draft does not repeat a fixed dinner that was moved to a nearby night', () => {
  const household = buildPizzaHousehold({ plans: buildPlans('— — Pizza') });

  expect(formatWeek(applyDraft(household)).match(/Pizza/g)).toHaveLength(1);
});
