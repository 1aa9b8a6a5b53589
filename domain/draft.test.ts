import {
  TODAY,
  buildHousehold,
  buildLog,
  buildPlan,
  buildWriteContext,
  getDate,
} from '../test/builders';
import {
  applyDraft,
  buildMenuRows,
  buildPlans,
  formatWeek,
} from '../test/rotationBuilders';
import { getWeekday, listDates } from './dates';
import { buildDraft } from './draft';
import { WEEKDAYS } from './types';

const QUICK = { effort: 'quick' };
const EIGHT_DINNERS = {
  A: 80,
  B: 70,
  C: 60,
  D: 50,
  E: 40,
  F: 30,
  G: 20,
  H: 10,
};

/** The first night of the result is a Tuesday. */
function formatDraft(fields) {
  return formatWeek(applyDraft(buildHousehold(fields)));
}

describe('order', () => {
  test('the most overdue dinner goes on the first night', () => {
    expect(formatDraft(buildMenuRows(EIGHT_DINNERS))).toBe('A B C D E F G');
  });

  test('dinners that were never had go first, in name order', () => {
    expect(
      formatDraft(buildMenuRows({ ...EIGHT_DINNERS, Z: null, Y: null })),
    ).toBe('Y Z A B C D E');
  });

  test.each([
    [{ A: 5 }, 'A A A A A A A'],
    [{ A: 1, B: 20 }, 'B A B A B A B'],
    [{ A: 20, B: 10, C: 1 }, 'A B C A B C A'],
    [{ A: 1, B: 2, C: 3, D: 4 }, 'D C B A D C B'],
    [{ A: 60, B: 50, C: 40, D: 30, E: 20, F: 10 }, 'A B C D E F A'],
  ])('the small menu %j repeats in turn: %s', (daysSinceByName, expected) => {
    expect(formatDraft(buildMenuRows(daysSinceByName))).toBe(expected);
  });

  test('an archived dinner is never drafted', () => {
    expect(
      formatDraft(buildMenuRows(EIGHT_DINNERS, { A: { archived: true } })),
    ).toBe('B C D E F G H');
  });

  test('a dinner waiting in catch-up counts as recently had', () => {
    expect(
      formatDraft({
        ...buildMenuRows(EIGHT_DINNERS),
        plans: [buildPlan('A', getDate(-2))],
      }),
    ).toBe('B C D E F G H');
  });

  test('a dinner does not follow itself, even when only it is left in the cycle', () => {
    expect(
      formatDraft({ ...buildMenuRows({ A: 1, B: 20 }), cycleServed: ['B'] }),
    ).toBe('B A B A B A B');
  });
});

describe('existing nights', () => {
  test('planned, out, leftovers and logged nights stay', () => {
    const { dinners, logs } = buildMenuRows(EIGHT_DINNERS);

    expect(
      formatDraft({
        dinners,
        logs: [...logs, buildLog('G', TODAY)],
        plans: buildPlans('— — H out leftovers'),
      }),
    ).toBe('G A H Out Leftovers B C');
  });

  test('a dinner that is already in the week is not drafted again', () => {
    const rows = buildMenuRows({ A: 80, B: 3, C: 2 });

    expect(
      formatDraft({ ...rows, plans: buildPlans('— — out out out out A') }),
    ).toBe('B C Out Out Out Out A');
  });

  test('a night whose plan was skipped gets a new pending plan', () => {
    const household = buildHousehold({
      ...buildMenuRows(EIGHT_DINNERS),
      plans: [buildPlan('H', TODAY, { status: 'skipped' })],
    });

    expect(
      applyDraft(household).plans.filter(plan => plan.date === TODAY),
    ).toMatchObject([{ dinnerId: 'A', status: 'planned', source: 'draft' }]);
  });

  test('a full week produces no change', () => {
    const household = buildHousehold({
      ...buildMenuRows({ A: 1 }),
      plans: buildPlans('A A A A A A A'),
    });

    expect(buildDraft(household, TODAY, buildWriteContext())).toEqual({
      change: null,
      plannedCount: 0,
      unfilledNights: [],
    });
  });
});

describe('busy nights', () => {
  const weekDates = listDates('2027-01-11', 7);

  test.each(WEEKDAYS)(
    'busy weekday %i makes only its own date quick-only',
    weekday => {
      const household = buildHousehold({
        ...buildMenuRows(EIGHT_DINNERS),
        settings: { busyWeekdays: [weekday] },
      });

      const { unfilledNights } = buildDraft(
        household,
        weekDates[0],
        buildWriteContext(),
      );

      expect(unfilledNights.map(night => night.date)).toEqual(
        weekDates.filter(date => getWeekday(date) === weekday),
      );
    },
  );

  test('the only quick dinner is kept for a late busy night', () => {
    expect(
      formatDraft({
        ...buildMenuRows(EIGHT_DINNERS, { A: QUICK }),
        settings: { busyWeekdays: [0] },
      }),
    ).toBe('B C D E F A G');
  });

  test('a second busy night stays open rather than repeat the only quick dinner', () => {
    expect(
      formatDraft({
        ...buildMenuRows(EIGHT_DINNERS, { H: QUICK }),
        settings: { busyWeekdays: [2, 4] },
      }),
    ).toBe('H A — B C D E');
  });

  test('a night left open does not reset the cycle', () => {
    const household = buildHousehold({
      ...buildMenuRows({ A: 20, B: 10 }),
      plans: buildPlans('— — out out out out out'),
      cycleServed: ['A'],
      settings: { busyWeekdays: [2] },
    });

    expect(applyDraft(household).cycleServed).toEqual(['A', 'B']);
  });
});

describe('the cycle', () => {
  const household = buildHousehold({
    ...buildMenuRows(EIGHT_DINNERS),
    cycleServed: ['A', 'B', 'C'],
  });

  test('dinners that have had their turn wait for the others', () => {
    expect(formatWeek(applyDraft(household))).toBe('D E F G H A B');
  });

  test('a new cycle starts when every candidate has had its turn', () => {
    expect(applyDraft(household).cycleServed).toEqual(['A', 'B']);
  });
});

describe('next week', () => {
  test('its draft fills only its own nights', () => {
    const { plans } = applyDraft(
      buildHousehold(buildMenuRows(EIGHT_DINNERS)),
      getDate(7),
    );

    expect(plans.map(plan => plan.date)).toEqual(listDates(getDate(7), 7));
  });

  test('its draft counts the plans of this week', () => {
    const household = buildHousehold({
      ...buildMenuRows(EIGHT_DINNERS),
      plans: buildPlans('— — — — — — A'),
    });

    expect(formatWeek(applyDraft(household, getDate(7)), getDate(7))).toBe(
      'B C D E F G H',
    );
  });

  test('its plans count in the draft of this week', () => {
    expect(
      formatDraft({
        ...buildMenuRows(EIGHT_DINNERS),
        plans: [buildPlan('A', getDate(7))],
      }),
    ).toBe('B C D E F G H');
  });
});
