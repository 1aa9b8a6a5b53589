import {
  TODAY,
  buildHousehold,
  buildLog,
  buildWriteContext,
} from '../test/builders';
import {
  applyRequiredChange,
  buildMenuRows,
  buildPlans,
  formatWeek,
} from '../test/rotationBuilders';
import { buildNewIdea } from './newIdea';

const DAYS_SINCE = { A: 40, B: 30, C: 20, D: 10 };
const MENU = buildMenuRows(DAYS_SINCE);

function buildTonightIdea(household, seenDinnerIds = []) {
  return buildNewIdea(
    household,
    { date: TODAY, weekStart: TODAY, seenDinnerIds },
    buildWriteContext(),
  );
}

/** Returns the dinners that `requestCount` successive requests plan for tonight. */
function formatIdeas(fields, requestCount) {
  let household = buildHousehold(fields);
  let idea;
  const names = [];
  while (names.length < requestCount) {
    idea = buildTonightIdea(household, idea?.seenDinnerIds);
    household = applyRequiredChange(household, idea?.change);
    names.push(idea.dinner.name);
  }
  return names.join(' ');
}

test('a new idea changes only its own night', () => {
  const household = buildHousehold({ ...MENU, plans: buildPlans('D C') });

  expect(
    formatWeek(
      applyRequiredChange(household, buildTonightIdea(household).change),
    ),
  ).toBe('A C — — — — —');
});

test('successive ideas go through every candidate and then start again', () => {
  expect(formatIdeas(MENU, 8)).toBe('A B C D A B C D');
});

test('the dinner that was planned returns only after the other candidates', () => {
  expect(
    formatIdeas({ ...MENU, plans: buildPlans('A'), cycleServed: ['A'] }, 4),
  ).toBe('B C D A');
});

test('a dinner that has had its turn comes after the others', () => {
  expect(formatIdeas({ ...MENU, cycleServed: ['A'] }, 4)).toBe('B C D A');
});

test('dinners on other nights of the week are not offered', () => {
  expect(formatIdeas({ ...MENU, plans: buildPlans('— — — A B') }, 4)).toBe(
    'C D C D',
  );
});

test('a dinner on another night is offered when there is no other choice', () => {
  expect(formatIdeas({ ...MENU, plans: buildPlans('A B C D') }, 1)).toBe('D');
});

test('a busy night is offered only quick dinners', () => {
  const rows = buildMenuRows(DAYS_SINCE, {
    B: { effort: 'quick' },
    D: { effort: 'quick' },
  });

  expect(formatIdeas({ ...rows, settings: { busyWeekdays: [2] } }, 3)).toBe(
    'B D B',
  );
});

test('a fixed dinner is the first idea on its weekday', () => {
  expect(
    formatIdeas(buildMenuRows(DAYS_SINCE, { D: { fixedWeekday: 2 } }), 5),
  ).toBe('D A B C D');
});

test('a fixed dinner is not offered on another weekday', () => {
  expect(
    formatIdeas(buildMenuRows(DAYS_SINCE, { A: { fixedWeekday: 5 } }), 4),
  ).toBe('B C D B');
});

test.each([
  ['the night is logged', { ...MENU, logs: [buildLog('out', TODAY)] }],
  [
    'the only dinner is already planned',
    { ...buildMenuRows({ A: 5 }), plans: buildPlans('A') },
  ],
  [
    'a busy night has no quick dinner',
    { ...MENU, settings: { busyWeekdays: [2] } },
  ],
])('there is no idea when %s', (_title, fields) => {
  expect(buildTonightIdea(buildHousehold(fields))).toBeNull();
});
