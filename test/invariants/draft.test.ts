import fc from 'fast-check';
import { applyChange } from '../../domain/change';
import { countDaysBetween, getWeekday } from '../../domain/dates';
import { buildDraft } from '../../domain/draft';
import { listNights } from '../../domain/nights';
import { TODAY, buildWriteContext, getDate } from '../builders';
import { SEED, householdArbitrary } from './arbitraries';

function runDraft(household, weekStart) {
  const result = buildDraft(household, weekStart, buildWriteContext());
  const draftedHousehold = applyChange(household, result.change ?? {});
  const nightsBefore = listNights(household, weekStart);
  const openDates = nightsBefore
    .filter(night => night.state === 'open')
    .map(night => night.date);
  const activeDinners = household.dinners.filter(dinner => !dinner.archived);
  const pool = activeDinners.filter(dinner => dinner.fixedWeekday === null);
  const isPlannedWithinThreeDays = (dinner, date) =>
    nightsBefore.some(
      night =>
        night.plan?.dinnerId === dinner.id &&
        Math.abs(countDaysBetween(night.date, date)) <= 3,
    );
  const nights = listNights(draftedHousehold, weekStart)
    .filter(night => openDates.includes(night.date))
    .map(night => ({
      ...night,
      dinner: night.meal?.dinner,
      fixedDinner: activeDinners.find(
        dinner =>
          dinner.fixedWeekday === getWeekday(night.date) &&
          !isPlannedWithinThreeDays(dinner, night.date),
      ),
    }));
  return {
    household,
    draftedHousehold,
    result,
    openDates,
    pool,
    unusedDinners: pool.filter(
      dinner => !nightsBefore.some(night => night.meal?.dinner === dinner),
    ),
    fixedNights: nights.filter(night => night.fixedDinner),
    rotatingNights: nights.filter(night => !night.fixedDinner),
  };
}

/** Returning from `runDraft` for every input also shows that the draft terminates. */
function assertForAnyDraft(assertDraft) {
  fc.assert(
    fc.property(
      householdArbitrary,
      fc.constantFrom(TODAY, getDate(7)),
      (household, weekStart) => {
        assertDraft(runDraft(household, weekStart));
      },
    ),
    { seed: SEED, numRuns: 400 },
  );
}

function listPicks(nights) {
  return nights.flatMap(night => night.dinner ?? []);
}

test('a draft touches only the plans of open nights', () => {
  assertForAnyDraft(({ household, draftedHousehold, openDates }) => {
    const omitDraftableRows = ({ dinners, logs, plans, settings }) => ({
      dinners,
      logs,
      settings,
      plans: plans.filter(plan => !openDates.includes(plan.date)),
    });
    expect(omitDraftableRows(draftedHousehold)).toEqual(
      omitDraftableRows(household),
    );
  });
});

test('a draft reports every open night as planned or unfilled', () => {
  assertForAnyDraft(({ result, openDates }) => {
    expect(result.plannedCount + result.unfilledNights.length).toBe(
      openDates.length,
    );
  });
});

test('a fixed night gets its fixed dinner', () => {
  assertForAnyDraft(({ fixedNights }) => {
    fixedNights.forEach(night => expect(night.dinner).toBe(night.fixedDinner));
  });
});

test('any other night gets an active dinner that has no fixed weekday', () => {
  assertForAnyDraft(({ rotatingNights, pool }) => {
    expect(pool).toEqual(expect.arrayContaining(listPicks(rotatingNights)));
  });
});

test('a busy night gets a quick dinner or stays open', () => {
  assertForAnyDraft(({ rotatingNights }) => {
    const picks = listPicks(rotatingNights.filter(night => night.isBusy));
    expect(picks.filter(dinner => dinner.effort !== 'quick')).toEqual([]);
  });
});

test('a night that is not busy is filled whenever the menu has a dinner for it', () => {
  assertForAnyDraft(({ rotatingNights, pool }) => {
    fc.pre(pool.length > 0);
    expect(
      rotatingNights.filter(night => !night.isBusy && !night.dinner),
    ).toEqual([]);
  });
});

test('busy nights are filled as far as the unused quick dinners allow', () => {
  assertForAnyDraft(({ rotatingNights, unusedDinners }) => {
    const busyNights = rotatingNights.filter(night => night.isBusy);
    const quickCount = unusedDinners.filter(
      dinner => dinner.effort === 'quick',
    ).length;
    expect(listPicks(busyNights).length).toBeGreaterThanOrEqual(
      Math.min(busyNights.length, quickCount),
    );
  });
});

test('no dinner is drafted twice unless there are fewer dinners than open nights', () => {
  assertForAnyDraft(({ rotatingNights, pool }) => {
    fc.pre(pool.length >= rotatingNights.length);
    const picks = listPicks(rotatingNights);
    expect(new Set(picks).size).toBe(picks.length);
  });
});

test('a dinner already in the week is not drafted while enough others are unused', () => {
  assertForAnyDraft(({ rotatingNights, unusedDinners }) => {
    fc.pre(unusedDinners.length >= rotatingNights.length);
    expect(unusedDinners).toEqual(
      expect.arrayContaining(listPicks(rotatingNights)),
    );
  });
});
