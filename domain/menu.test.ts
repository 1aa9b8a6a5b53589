import { TODAY, buildDinner } from '../test/builders';
import { buildMenuRows } from '../test/rotationBuilders';
import { buildMenu, searchMenu } from './menu';

function buildMenuFromRows({ dinners, logs }) {
  return buildMenu(dinners, logs, TODAY);
}

function listNames(entries) {
  return entries.map(entry => entry.dinner.name);
}

function searchNames(names, query) {
  const menu = buildMenu(
    names.map(name => buildDinner(name)),
    [],
    TODAY,
  );
  return listNames(searchMenu(menu.active, query));
}

test('the menu sorts by uncapped days divided by frequency', () => {
  const rows = buildMenuRows(
    { A: 40, B: 21, C: 30 },
    { A: { frequencyDays: 30 }, B: { frequencyDays: 7 } },
  );

  expect(listNames(buildMenuFromRows(rows).active)).toEqual(['B', 'C', 'A']);
});

test('a dinner that was never had sorts first', () => {
  const rows = buildMenuRows({ A: 900, B: null });

  expect(listNames(buildMenuFromRows(rows).active)).toEqual(['B', 'A']);
});

test('ties sort by name, ignoring case and accents', () => {
  const rows = buildMenuRows({ Fajitas: null, Écrevisses: null, dal: null });

  expect(listNames(buildMenuFromRows(rows).active)).toEqual([
    'dal',
    'Écrevisses',
    'Fajitas',
  ]);
});

test('archived dinners form their own group', () => {
  const menu = buildMenuFromRows(
    buildMenuRows({ A: 1, B: 2 }, { B: { archived: true } }),
  );

  expect(listNames(menu.active)).toEqual(['A']);
  expect(listNames(menu.archived)).toEqual(['B']);
});

test.each([
  ['бор', 'Борщ'],
  ['crepe', 'Crêpes'],
  ['crêpe', 'Crepes'],
  ['TACO', 'Fish tacos'],
  [' fish  t', 'Fish tacos'],
  ['pho', 'Phở bò'],
  ['smorre', 'Smørrebrød'],
  ['golabki', 'Gołąbki'],
  ['γυροσ', 'Γύρος'],
  ["shepherd's", 'Shepherd’s pie'],
  ['カレー', 'チキンカレー'],
])('searching for "%s" finds "%s"', (query, name) => {
  expect(searchNames([name, 'Chili'], query)).toEqual([name]);
});

test.each(['%', '_', '.*', '[', '\\', '"', "'"])(
  '%s in a query is literal text',
  query => {
    expect(searchNames([`A ${query} B`, 'Chili'], query)).toEqual([
      `A ${query} B`,
    ]);
  },
);

test('a blank query matches every dinner', () => {
  expect(searchNames(['A', 'B'], ' ')).toEqual(['A', 'B']);
});
