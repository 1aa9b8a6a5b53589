import { expect } from '@playwright/test';
import { buildPlan, getDate } from '../builders';
import { test } from './fixtures';
import { buildSmallHousehold } from './households';

test('the share stand-in shows the text of the week', async ({
  preview,
  page,
}) => {
  const plans = [buildPlan('Tacos', getDate(0)), buildPlan('out', getDate(1))];
  await preview.open(buildSmallHousehold({ plans }));
  await preview.openTab('Week');

  await preview.tap('Share');

  await expect(page.getByRole('dialog', { name: 'Shared text' })).toContainText(
    'Week of Tue 12 Jan\nTue – Tacos\nWed – Out\nThu – —\nFri – —\nSat – —\nSun – —\nMon – —',
  );
});
