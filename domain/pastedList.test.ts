import fc from 'fast-check';
import { buildDinner } from '../test/builders';
import { validateName } from './dinnerForm';
import { normalizeName } from './names';
import { MAX_PASTED_NAME_COUNT, parsePastedList } from './pastedList';

function parseNames(text) {
  return parsePastedList(text, []).names;
}

function buildList(nameCount, separator) {
  return Array.from({ length: nameCount }, (_, index) => `Dish ${index}`).join(
    separator,
  );
}

describe('splitting', () => {
  test.each([
    '\n',
    '\r\n',
    '\r',
    '\u2028',
    '\n \n\t\n',
    ', ',
    ',',
    '、',
    ',\n',
  ])('splits on %j', separator => {
    expect(parseNames(`Tacos${separator}Pizza`)).toEqual(['Tacos', 'Pizza']);
  });

  test('splits one comma-separated line between blank lines', () => {
    expect(parseNames('\nTacos, , Pizza,\n\n')).toEqual(['Tacos', 'Pizza']);
  });

  test('drops an "and" that follows a comma', () => {
    expect(parseNames('Fish and chips, and Pizza')).toEqual([
      'Fish and chips',
      'Pizza',
    ]);
  });

  test('keeps the commas of a name in a multi-line list', () => {
    expect(parseNames('Sausage, egg and chips\nPizza')).toEqual([
      'Sausage, egg and chips',
      'Pizza',
    ]);
  });

  test.each(['', ' \n ', '- [ ]\n•\n---\n3.'])('finds no name in %j', text => {
    expect(parseNames(text)).toEqual([]);
  });
});

describe('list markers', () => {
  test.each([
    ...['- ', '-', '* ', '+ ', '• ', '– ', '\t◦\t', '\t⁃\t'],
    ...['1. ', '12.', '1) ', '(1) ', '1: ', '1 - ', '\t1.\t'],
    ...['- [ ] ', '  * [x] ', '1. [X] ', '[] ', '☐ ', '☑️ ', '\t✓\t', '✅ '],
  ])('removes %j', marker => {
    expect(parseNames(`${marker}Tacos\n${marker}Pizza`)).toEqual([
      'Tacos',
      'Pizza',
    ]);
  });

  test('removes numbering within a comma-separated line', () => {
    expect(parseNames('1. Tacos, 2. Pizza')).toEqual(['Tacos', 'Pizza']);
  });

  test.each(['5-spice chicken', '3 bean chili', '1.5 lb steak', '5:2 soup'])(
    'keeps the leading number of %s',
    name => {
      expect(parseNames(`${name}\n`)).toEqual([name]);
    },
  );

  test('keeps the leading number of a name in a numbered list', () => {
    expect(parseNames('1. 3 bean chili')).toEqual(['3 bean chili']);
  });
});

describe('names', () => {
  test('normalizes whitespace and composition', () => {
    expect(parseNames('\uFEFF Ham \u00A0 cre\u0302pes ')).toEqual([
      'Ham crêpes',
    ]);
  });

  test.each([
    ['onMenu', 'TACOS'],
    ['archived', 'борщ'],
    ['repeated', 'pizza'],
    ['tooLong', 'a'.repeat(61)],
  ])('skips a name with the reason %s', (reason, name) => {
    const dinners = [
      buildDinner('Tacos'),
      buildDinner('Борщ', { archived: true }),
    ];

    expect(parsePastedList(`Pizza\n${name}`, dinners)).toEqual({
      isOverLimit: false,
      names: ['Pizza'],
      skipped: [{ name, reason }],
    });
  });

  test('returns only valid, normalized names for any text', () => {
    const fragments = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', ',', ' ', '- ', '1.', '[x]', '\uFE0F', '\u200B'),
    );
    fc.assert(
      fc.property(fc.array(fragments), parts => {
        for (const name of parseNames(parts.join(''))) {
          expect(validateName(name, [])).toBeNull();
          expect(name).toBe(normalizeName(name));
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('limit', () => {
  test('accepts exactly the maximum number of names', () => {
    expect(parseNames(buildList(MAX_PASTED_NAME_COUNT, '\n\n'))).toHaveLength(
      MAX_PASTED_NAME_COUNT,
    );
  });

  test.each(['\n', ','])('refuses one more name separated by %j', separator => {
    const text = buildList(MAX_PASTED_NAME_COUNT + 1, separator);

    expect(parsePastedList(text, [])).toEqual({ isOverLimit: true });
  });

  test('refuses a megabyte of text without separators', () => {
    expect(parsePastedList('a'.repeat(1_000_000), [])).toEqual({
      isOverLimit: true,
    });
  });
});
