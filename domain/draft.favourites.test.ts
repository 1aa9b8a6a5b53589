import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildWriteContext,
  getDate,
} from '../test/builders';
import {
  applyDraft,
  applyRequiredChange,
  buildMenuRows,
  buildPlans,
  formatWeek,
} from '../test/rotationBuilders';
import { countDaysBetween } from './dates';
import { getMealName } from './labels';
import { buildLogChange } from './logging';
import { listNights } from './nights';
import { getTonight } from './tonight';
import { FREQUENCIES } from './types';

const FAVOURITES = { rotationMode: 'favourites' };
const WEEKLY = { frequencyDays: 7 };
const OCCASIONAL = { frequencyDays: 60 };
const ONLY_TONIGHT_OPEN = buildPlans('— out out out out out out');

describe('ranking', () => {
  const rows = buildMenuRows({ A: 40, B: 8 }, { A: OCCASIONAL, B: WEEKLY });
  const fields = { ...rows, plans: ONLY_TONIGHT_OPEN, settings: FAVOURITES };

  function getDraftedName(household) {
    return formatWeek(applyDraft(household)).split(' ')[0];
  }

  test('Tonight ranks by days divided by frequency', () => {
    expect(
      getTonight(buildHousehold(fields), TODAY).candidates.map(getMealName),
    ).toEqual(['B', 'A']);
  });

  test('the draft ranks by days divided by frequency', () => {
    expect(getDraftedName(buildHousehold(fields))).toBe('B');
  });

  test('the draft picks a dinner that has had its turn', () => {
    expect(
      getDraftedName(buildHousehold({ ...fields, cycleServed: ['B'] })),
    ).toBe('B');
  });

  test('the draft leaves the cycle unchanged', () => {
    expect(
      applyDraft(buildHousehold({ ...fields, cycleServed: ['A'] })).cycleServed,
    ).toEqual(['A']);
  });

  test.each([
    [6, 'A'],
    [7, 'B'],
  ])(
    'the draft prefers a gap of 7 days: with B at %i days it picks %s',
    (daysSince, expected) => {
      const recentRows = buildMenuRows(
        { A: 10, B: daysSince },
        { A: OCCASIONAL, B: WEEKLY },
      );

      expect(getDraftedName(buildHousehold({ ...fields, ...recentRows }))).toBe(
        expected,
      );
    },
  );

  test('the only quick dinner is kept for a later busy night', () => {
    const household = buildHousehold({
      ...buildMenuRows({ A: 10, B: 30 }, { B: { effort: 'quick' } }),
      plans: buildPlans('— out out out out out'),
      settings: { ...FAVOURITES, busyWeekdays: [1] },
    });

    expect(formatWeek(applyDraft(household))).toBe('A Out Out Out Out Out B');
  });
});

/** `dinnerCounts` is parallel to `FREQUENCIES`. Every other dinner is quick. */
function buildDinners(dinnerCounts) {
  return FREQUENCIES.flatMap((frequencyDays, frequencyIndex) =>
    Array.from({ length: dinnerCounts[frequencyIndex] }, (_, index) =>
      buildDinner(`${index}/${frequencyDays}`, {
        frequencyDays,
        effort: index % 2 === 0 ? 'quick' : 'medium',
      }),
    ),
  );
}

function followDraftsForYear(initialHousehold) {
  let household = initialHousehold;
  for (let weekIndex = 0; weekIndex < 52; weekIndex++) {
    const weekStart = getDate(weekIndex * 7);
    household = applyDraft(household, weekStart);
    const nights = listNights(household, weekStart).filter(night => night.meal);
    household = applyRequiredChange(
      household,
      buildLogChange(household, nights, buildWriteContext()),
    );
  }
  return household;
}

function getMeanIntervalDays({ dinners, logs }, frequencyDays) {
  const intervals = dinners
    .filter(dinner => dinner.frequencyDays === frequencyDays)
    .flatMap(dinner => {
      const dates = logs
        .filter(log => log.dinnerId === dinner.id)
        .map(log => log.date);
      return dates
        .slice(1)
        .map((date, index) => countDaysBetween(dates[index], date));
    });
  return intervals.reduce((sum, days) => sum + days, 0) / intervals.length;
}

describe.each([[[]], [[1, 4]]])(
  'a year of drafts with busy weekdays %j',
  busyWeekdays => {
    // Each row counts the weekly, fortnightly, monthly and occasional dinners of one menu.
    test.each([
      [7, 0, 0, 0],
      [4, 6, 0, 0],
      [5, 2, 3, 3],
      [3, 4, 6, 5],
      [2, 3, 12, 6],
      [1, 4, 14, 6],
      [0, 7, 10, 10],
      [1, 1, 10, 27],
    ])(
      'averages within 15%% of each frequency for %i, %i, %i and %i dinners',
      (...dinnerCounts) => {
        const dinners = buildDinners(dinnerCounts);

        const household = followDraftsForYear(
          buildHousehold({
            dinners,
            settings: { ...FAVOURITES, busyWeekdays },
          }),
        );

        for (const frequencyDays of new Set(
          dinners.map(dinner => dinner.frequencyDays),
        )) {
          const ratio =
            getMeanIntervalDays(household, frequencyDays) / frequencyDays;
          expect(Math.abs(ratio - 1)).toBeLessThanOrEqual(0.15);
        }
      },
    );
  },
);
