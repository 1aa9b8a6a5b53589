import { TODAY, buildLog, buildPlan, getDate } from '../builders';
import { OPEN_WEEK, renderWeek } from '../renderWeek';
import { buildPlans } from '../rotationBuilders';
import {
  expectText,
  getControl,
  getWeekText,
  listDinnerLabels,
  listLabels,
} from '../screenQueries';
import { press } from '../userEvents';

describe('the night picker', () => {
  test.each([
    [/^Soup, /, 'Soup'],
    ['Out', 'Eating out'],
    ['Leftovers', 'Leftovers'],
    ['Clear', 'Open'],
    ['Close', 'Chili'],
  ])('%s leaves a Chili night as %s', async (choice, expectedTitle) => {
    await renderWeek({ plans: buildPlans('— Chili') });
    await press(/^Wednesday 13 January/);

    await press(choice);

    expect(getWeekText()).toBe(
      `Open, ${expectedTitle}, Open, Open, Open, Open, Open`,
    );
  });

  test('disables Move and Clear on an open night', async () => {
    await renderWeek();

    await press(/^Wednesday 13 January/);

    expect(getControl('Move')).toBeDisabled();
    expect(getControl('Clear')).toBeDisabled();
  });

  test('tags the dinner that is planned for tonight', async () => {
    await renderWeek({ plans: buildPlans('Chili') });

    await press(/^Wednesday 13 January/);

    expect(listDinnerLabels()).toContain('Chili, 20 days, Planned tonight');
  });

  test('lists dinners that are planned on other nights last', async () => {
    await renderWeek({ plans: buildPlans('— — Chili') });

    await press(/^Wednesday 13 January/);

    expect(listDinnerLabels()).toEqual([
      'Soup, 10 days',
      'Tacos, 3 days',
      'Chili, 20 days, Planned Thu',
    ]);
  });

  test('edits the log of a logged night', async () => {
    await renderWeek({ logs: [buildLog('Tacos', TODAY)] });
    await press(/^Tuesday 12 January/);

    await press('Remove');

    expect(getWeekText()).toBe(OPEN_WEEK);
  });

  test('repeated taps on "New idea" go through the candidates', async () => {
    await renderWeek();
    await press(/^Wednesday 13 January/);

    for (const expectedName of ['Chili', 'Soup', 'Tacos', 'Chili']) {
      await press('New idea');
      expectText(`Planned: ${expectedName}`);
    }
  });

  test('"New idea" says when a busy night has no candidate', async () => {
    await renderWeek({ settings: { busyWeekdays: [3] } });
    await press(/^Wednesday 13 January/);

    await press('New idea');

    expectText('No other quick dinner to suggest for Wednesday');
  });
});

describe('Move', () => {
  async function renderMoveSheet(options = {}) {
    await renderWeek({ plans: buildPlans('Chili Soup out'), ...options });
    await press(/^Tuesday 12 January/);
    await press('Move');
  }

  test.each([
    ['Friday 15 January, Open, Move here', 'Open, Soup, Eating out, Chili'],
    ['Wednesday 13 January, Soup, Swap', 'Soup, Chili, Eating out, Open'],
    ['Push back a day', 'Open, Chili, Eating out, Soup'],
  ])('"%s" gives %s', async (choice, expectedNights) => {
    await renderMoveSheet();

    await press(choice);

    expect(getWeekText()).toBe(`${expectedNights}, Open, Open, Open`);
  });

  test('flags a slower dinner that lands on a busy night', async () => {
    await renderMoveSheet({ settings: { busyWeekdays: [5] } });

    await press(/^Friday 15 January/);

    expectText('Friday is busy and its dinner isn’t quick');
    expect(listLabels(/Chili/)).toEqual([
      'Friday 15 January, Chili, Not a quick dinner, Busy',
    ]);
  });

  test('disables "Push back a day" on the last night that can be planned', async () => {
    await renderWeek({ plans: [buildPlan('Chili', getDate(13))] });
    await press('Next week', 'radio');
    await press(/^Monday 25 January/);

    await press('Move');

    expect(getControl('Push back a day')).toBeDisabled();
  });
});
