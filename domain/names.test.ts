import { getNameKey, normalizeName, normalizeNotes } from './names';

test.each([
  ['trims', '  Tacos\n', 'Tacos'],
  ['collapses inner whitespace', 'Fish \t\u00A0 tacos', 'Fish tacos'],
  ['composes accents', 'Cre\u0302pes', 'Crêpes'],
  ['removes zero-width spaces', 'Ta\u200Bcos', 'Tacos'],
  ['removes unpaired surrogates', 'Tacos\uD83C', 'Tacos'],
  ['replaces control characters', 'Fish\u0000tacos', 'Fish tacos'],
  ['keeps joined emoji', '👩‍🍳 special', '👩‍🍳 special'],
])('normalizeName %s', (_title, text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test('notes keep their line breaks, whatever the line ending', () => {
  expect(normalizeNotes(' One\r\nTwo\rThree\n')).toBe('One\nTwo\nThree');
});

test('blank notes become null', () => {
  expect(normalizeNotes(' \n ')).toBeNull();
});

test.each([
  ['Tacos', 'tACOS'],
  ['Борщ', 'борщ'],
  ['Crêpes', 'CRE\u0302PES'],
  ['Klöße', 'KLÖSSE'],
  ['Γύρος', 'ΓΎΡΟΣ'],
  ['İskender', 'iskender'],
  ['Mantı', 'MANTI'],
  ['Παΐδια', 'ΠΑΪ\u0301ΔΙΑ'],
])('"%s" and "%s" are the same name', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test('names that differ by an accent are different names', () => {
  expect(getNameKey('Pâté')).not.toBe(getNameKey('Pate'));
});
