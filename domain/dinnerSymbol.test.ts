import { DISH_EMOJI, INGREDIENT_EMOJI } from './dinnerEmojiTable';
import { findDinnerEmoji, getDinnerSymbol } from './dinnerSymbol';
import { PRESET_DINNERS } from './presets';

const TABLE_ROWS = [
  ...Object.entries(DISH_EMOJI),
  ...Object.entries(INGREDIENT_EMOJI),
];

describe('findDinnerEmoji', () => {
  test.each([
    ['Omelettes', '🍳'],
    ['Curries', '🍛'],
    ['Sandwiches', '🥪'],
    ['Baked potatoes', '🥔'],
    ['Stir-fries', '🥘'],
  ])('matches the plural %s', (name, expected) => {
    expect(findDinnerEmoji(name)).toBe(expected);
  });

  test.each([
    ['PIZZA', '🍕'],
    ['Crêpes', '🥞'],
    ['Phở', '🍜'],
    ['Bánh mì', '🥪'],
  ])('ignores the case and accents of %s', (name, expected) => {
    expect(findDinnerEmoji(name)).toBe(expected);
  });

  test.each(['Mac and cheese', 'Mac & cheese', 'Mac ’n’ cheese'])(
    'prefers the multi-word dish %s to its ingredients',
    name => {
      expect(findDinnerEmoji(`Bacon ${name}`)).toBe('🧀');
    },
  );

  test.each([
    ['Fish tacos', '🌮'],
    ['Lasagna with beef', '🍝'],
    ['Beef and bean chili', '🌶️'],
  ])('prefers the dish to the ingredient in %s', (name, expected) => {
    expect(findDinnerEmoji(name)).toBe(expected);
  });

  test.each([
    ['Chicken noodle soup', '🍲'],
    ['Taco salad', '🥗'],
    ['Mushroom chicken', '🍗'],
  ])('uses the last of the adjacent keywords in %s', (name, expected) => {
    expect(findDinnerEmoji(name)).toBe(expected);
  });

  test.each([
    ['Burgers and salad', '🍔'],
    ['Salmon with rice', '🐟'],
    ['Sausage, egg and chips', '🌭'],
  ])('ignores the side dishes in %s', (name, expected) => {
    expect(findDinnerEmoji(name)).toBe(expected);
  });

  test.each(['Photo night', 'Graham’s special', 'Eggnog', 'constructor', ''])(
    'finds no whole keyword in "%s"',
    name => {
      expect(findDinnerEmoji(name)).toBeUndefined();
    },
  );

  test.each(PRESET_DINNERS)('has an emoji for the preset $name', ({ name }) => {
    expect(findDinnerEmoji(name)).toBeDefined();
  });

  test.each(TABLE_ROWS)('resolves every keyword of %s', (emoji, keywords) => {
    const unresolvedKeywords = keywords
      .split(/,\s*/)
      .filter(keyword => findDinnerEmoji(keyword) !== emoji);

    expect(unresolvedKeywords).toEqual([]);
  });

  test('uses no food emoji newer than Emoji 11', () => {
    const newerEmojiPattern =
      /[\u{1F9AA}\u{1F9C3}-\u{1F9CB}\u{1FA70}-\u{1FAFF}\u200D]/u;

    expect(TABLE_ROWS.map(([emoji]) => emoji).join('')).not.toMatch(
      newerEmojiPattern,
    );
  });
});

describe('getDinnerSymbol', () => {
  test('returns the emoji of a known dish', () => {
    expect(getDinnerSymbol('Roast chicken')).toBe('🍗');
  });

  test.each([
    ['nan’s special', 'N'],
    ['борщ', 'Б'],
    ['étouffée', 'É'],
    ['“the usual”', 'T'],
    ['7 layer dip', '7'],
    ['🎉 party food', 'P'],
    ['𩸽の塩焼き', '𩸽'],
    ['खिचड़ी', 'खि'],
  ])('returns the whole first letter or digit of %s', (name, expected) => {
    expect(getDinnerSymbol(name)).toBe(expected);
  });

  test.each(['???', '🇮🇹'])('returns cutlery for the letterless %s', name => {
    expect(getDinnerSymbol(name)).toBe('🍴');
  });
});
