import { screen } from '@testing-library/react-native';
import { buildDinner, buildLog } from '../builders';
import { renderApp } from '../renderApp';
import { expectText, getControl, listLabels } from '../screenQueries';
import { openTab, press, pressElement } from '../userEvents';

const COUNT_LABEL = /^\d+ (at home|different|out or leftovers)$/;

const HOUSEHOLD = {
  dinners: [buildDinner('Chili'), buildDinner('Tacos')],
  logs: [
    buildLog('Chili', '2026-12-30'),
    buildLog('Tacos', '2027-01-04'),
    buildLog('Tacos', '2027-01-06'),
    buildLog('out', '2027-01-07'),
    buildLog('Chili', '2027-01-09', { approximate: true }),
  ],
};

async function renderHistory(options = HOUSEHOLD) {
  await renderApp(options);
  await openTab('Week');
  await press('History');
}

/** A logged night appears twice: as a calendar day, then as a list row. */
async function pressListRow(label) {
  await pressElement(screen.getAllByRole('button', { name: label })[1]);
}

test('the month shows its three counts', async () => {
  await renderHistory();

  expect(listLabels(COUNT_LABEL)).toEqual([
    '2 at home',
    '1 different',
    '1 out or leftovers',
  ]);
});

test('a month without logs says what to do', async () => {
  await renderHistory({ ...HOUSEHOLD, logs: [] });

  expectText('Nothing logged this month. Tap a night to add what you had.');
});

test('"Previous month" shows that month’s nights', async () => {
  await renderHistory();

  await press('Previous month');

  expectText('December 2026');
  expect(listLabels(/, (Chili|Tacos)$/)).toEqual([
    'Wednesday 30 December, Chili',
    'Wednesday 30 December, Chili',
  ]);
});

test('future nights and months are disabled', async () => {
  await renderHistory();

  expect(getControl('Wednesday 13 January, nothing logged')).toBeDisabled();
  expect(getControl('Next month')).toBeDisabled();
});

test('a night with only an approximate log can be logged without confirmation', async () => {
  await renderHistory();

  await press('Saturday 9 January, nothing logged');
  await press(/^Tacos, /);

  expect(listLabels(/^Saturday 9 January, Tacos$/)).toHaveLength(2);
});

test('a logged night is changed after confirmation', async () => {
  await renderHistory();

  await pressListRow('Thursday 7 January, Eating out');
  await press(/^Chili, /);
  await press('Replace');

  expect(listLabels(/^Thursday 7 January, Chili$/)).toHaveLength(2);
});

test('a logged night is removed', async () => {
  await renderHistory();

  await pressListRow('Thursday 7 January, Eating out');
  await press('Remove');

  expect(listLabels(/^Thursday 7 January/)).toEqual([
    'Thursday 7 January, nothing logged',
  ]);
});
