import { screen } from '@testing-library/react-native';
import { buildDinner } from '../builders';
import { renderApp } from '../renderApp';
import { expectText, getControl, listDinnerLabels } from '../screenQueries';
import { enterText, openTab, press } from '../userEvents';

const LIST_LABEL = 'Your list of dinners';

async function renderPastedList(text) {
  await renderApp({
    dinners: [buildDinner('Chili'), buildDinner('Stew', { archived: true })],
  });
  await openTab('Menu');
  await press('Add several dinners');
  await press('Paste a list');
  await enterText(LIST_LABEL, text);
}

test('the preview shows what is added, and what is skipped and why', async () => {
  await renderPastedList(
    `- Ramen\n- chili\n- stew\n- ramen\n- ${'a'.repeat(61)}`,
  );

  expectText('To add (1)');
  expectText('Skipped (4)');
  expectText('Already on your menu');
  expectText('Already in your archive');
  expectText('Listed twice');
  expectText('Too long: over 60 characters');
});

test('saving returns to Menu with the new dinners', async () => {
  await renderPastedList('Ramen, Tacos, chili');

  await press('Add 2 dinners');

  expect(listDinnerLabels()).toEqual([
    'Chili, Never, Due',
    'Ramen, Never, Due',
    'Tacos, Never, Due',
  ]);
});

test('Undo removes every pasted dinner', async () => {
  await renderPastedList('Ramen, Tacos');
  await press('Add 2 dinners');

  await press('Undo');

  expect(listDinnerLabels()).toEqual(['Chili, Never, Due']);
});

test('more than 500 names are refused', async () => {
  await renderPastedList(
    Array.from({ length: 501 }, (_, index) => `Dinner ${index}`).join('\n'),
  );

  expectText('That’s more than 500 dinners. Paste a shorter list.');
  expect(getControl('Add dinners')).toBeDisabled();
});

test('Back asks before it discards the text', async () => {
  await renderPastedList('Ramen');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText(LIST_LABEL)).toHaveDisplayValue('Ramen');
});
