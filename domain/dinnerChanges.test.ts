import {
  TIMESTAMP,
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  buildWriteContext,
  getDate,
} from '../test/builders';
import { buildPlans, formatWeek } from '../test/rotationBuilders';
import { applyChange } from './change';
import {
  buildDinnerCreation,
  buildDinnerDeletion,
  buildDinnerUpdate,
} from './dinnerChanges';
import { BLANK_DINNER_FORM, getDinnerForm } from './dinnerForm';
import { findDinnerByName } from './dinnerLookup';
import { getMealName } from './labels';
import { getNight } from './nights';

const TACOS = buildDinner('Tacos', {
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
});
const HOUSEHOLD = buildHousehold({
  dinners: [TACOS, buildDinner('Pizza', { fixedWeekday: 5 })],
  logs: [buildLog('Tacos', getDate(-5))],
  plans: [buildPlan('Tacos', getDate(-1)), ...buildPlans('Tacos Tacos Pizza')],
  cycleServed: ['Tacos', 'Pizza'],
});

function applyCreation(household, ...forms) {
  const completeForms = forms.map(form => ({ ...BLANK_DINNER_FORM, ...form }));
  return applyChange(
    household,
    buildDinnerCreation(household, completeForms, buildWriteContext()),
  );
}

function applyTacosUpdate(fields) {
  const form = { ...getDinnerForm(TACOS), ...fields };
  return applyChange(
    HOUSEHOLD,
    buildDinnerUpdate(HOUSEHOLD, TACOS, form, buildWriteContext()),
  );
}

describe('creating dinners', () => {
  test('normalizes the name and the notes', () => {
    expect(
      applyCreation(buildHousehold(), { name: ' Fish  pie ', notes: ' ' })
        .dinners,
    ).toMatchObject([{ name: 'Fish pie', notes: null }]);
  });

  test.each([3, 14, 30, 60])(
    'last had %i days ago adds an approximate log',
    lastHadDays => {
      const { dinners, logs } = applyCreation(buildHousehold(), {
        name: 'A',
        lastHadDays,
      });

      expect(logs).toMatchObject([
        {
          dinnerId: dinners[0].id,
          date: getDate(-lastHadDays),
          approximate: true,
        },
      ]);
    },
  );

  test('never had adds no log', () => {
    expect(applyCreation(buildHousehold(), { name: 'A' }).logs).toEqual([]);
  });

  test('dinners with the same last had each keep their log', () => {
    const { logs } = applyCreation(
      buildHousehold(),
      { name: 'A', lastHadDays: 14 },
      { name: 'B', lastHadDays: 14 },
    );

    expect(logs).toHaveLength(2);
  });
});

test.each([
  [
    'a new dinner',
    () => applyCreation(HOUSEHOLD, { name: 'Fish', fixedWeekday: 5 }),
    'Fish',
  ],
  ['an edited dinner', () => applyTacosUpdate({ fixedWeekday: 5 }), 'Tacos'],
])(
  '%s takes a fixed weekday from its previous holder',
  (_title, applyEdit, name) => {
    expect(
      applyEdit().dinners.filter(dinner => dinner.fixedWeekday === 5),
    ).toMatchObject([{ name }]);
  },
);

describe('updating a dinner', () => {
  test('keeps its id and creation time', () => {
    expect(
      findDinnerByName(applyTacosUpdate({ name: 'Nachos' }).dinners, 'Nachos'),
    ).toEqual({ ...TACOS, name: 'Nachos', updatedAt: TIMESTAMP });
  });

  test('keeps its plans', () => {
    expect(applyTacosUpdate({ effort: 'quick' }).plans).toEqual(
      HOUSEHOLD.plans,
    );
  });

  test('archiving opens its nights from today on', () => {
    expect(formatWeek(applyTacosUpdate({ archived: true }), getDate(-1))).toBe(
      'Tacos — — Pizza — — —',
    );
  });
});

describe('deleting a dinner', () => {
  const household = applyChange(
    HOUSEHOLD,
    buildDinnerDeletion(HOUSEHOLD, TACOS),
  );

  test('removes its past and future plans', () => {
    expect(household.plans).toMatchObject([{ dinnerId: 'Pizza' }]);
    expect(getNight(household, TODAY).state).toBe('open');
  });

  test('keeps its logs as "Deleted dinner"', () => {
    expect(getMealName(getNight(household, getDate(-5)).meal)).toBe(
      'Deleted dinner',
    );
  });

  test('takes it out of the cycle', () => {
    expect(household.cycleServed).toEqual(['Pizza']);
  });
});
