import { createSampleHousehold } from '../../dev/sampleHousehold';
import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
  type HouseholdFields,
} from '../builders';

/** 60 characters, the limit of a name. */
export const LONG_NAME =
  'Slow-cooked lamb shoulder with rosemary potatoes and carrots';
const UNBROKEN_NAME = 'Rindfleischrouladen'.repeat(4).slice(0, 60);
const NAMES = [
  LONG_NAME,
  'Борщ со сметаной',
  '麻婆豆腐',
  UNBROKEN_NAME,
  'كشري مصري',
  'Phở bò',
  'Μουσακάς',
];

/** Tacos, Chili and Curry, last had 20, 10 and 3 days ago. */
export function buildSmallHousehold(fields: HouseholdFields = {}) {
  return buildHousehold({
    dinners: [
      buildDinner('Tacos', { effort: 'quick' }),
      buildDinner('Chili', { notes: 'Make double and freeze half.' }),
      buildDinner('Curry'),
    ],
    logs: [
      buildLog('Tacos', getDate(-20)),
      buildLog('Chili', getDate(-10)),
      buildLog('Curry', getDate(-3)),
    ],
    ...fields,
  });
}

/** Each of the last `nightCount` nights has an unconfirmed plan. */
export function buildCatchUpHousehold(nightCount: number) {
  const mealIds = ['Chili', 'Curry', 'out', 'Tacos'].slice(0, nightCount);
  return buildSmallHousehold({
    logs: [],
    plans: mealIds.map((mealId, index) =>
      buildPlan(mealId, getDate(-1 - index)),
    ),
  });
}

/** Plans every name on consecutive nights, starting `firstDayOffset` days from today. */
export function buildLongNameHousehold(firstDayOffset = 0) {
  return buildHousehold({
    dinners: NAMES.map(name =>
      buildDinner(name, { notes: 'Start it before lunch. '.repeat(8).trim() }),
    ),
    logs: NAMES.map((name, index) => buildLog(name, getDate(index - 11))),
    plans: NAMES.map((name, index) =>
      buildPlan(name, getDate(firstDayOffset + index)),
    ),
    settings: { busyWeekdays: [2, 5] },
  });
}

export const SAMPLE = createSampleHousehold(TODAY);
export const SMALL = buildSmallHousehold();
export const LONG_NAMES = buildLongNameHousehold();
export const ONE_DINNER = buildHousehold({ dinners: [buildDinner('Tacos')] });
export const ALL_ARCHIVED = buildHousehold({
  dinners: [buildDinner('Tacos', { archived: true })],
});
