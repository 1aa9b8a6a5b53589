import pluralize from 'pluralize';
import { weakMapMemoize } from 'reselect';
import {
  DISH_EMOJI,
  INGREDIENT_EMOJI,
  type EmojiTable,
} from './dinnerEmojiTable';
import { getSearchKey } from './names';

const MAX_KEYWORD_WORD_COUNT = 4;
const SYMBOL_FOR_NAME_WITHOUT_LETTERS = '🍴';

/** Maps a keyword, singular or plural, to its emoji. */
type KeywordIndex = ReadonlyMap<string, string>;

function buildKeywordIndex(table: EmojiTable): KeywordIndex {
  const index = new Map<string, string>();
  for (const [emoji, keywords] of Object.entries(table)) {
    for (const keyword of keywords.split(/,\s*/)) {
      // pluralize leaves mass nouns such as "salmon" and "sushi" unchanged.
      for (const form of [keyword, `${keyword}s`, pluralize(keyword)]) {
        index.set(form, emoji);
      }
    }
  }
  return index;
}

const DISH_INDEX = buildKeywordIndex(DISH_EMOJI);
const INGREDIENT_INDEX = buildKeywordIndex(INGREDIENT_EMOJI);

/** A separator such as a comma is a token too, so that no keyword spans it. */
function splitTokens(name: string): string[] {
  const tokens = getSearchKey(name).match(/[\p{L}\p{N}]+|[&+,/(]/gu) ?? [];
  return tokens.map(token => (/^[&+n]$/.test(token) ? 'and' : token));
}

/** Returns the longest keyword that begins at `tokens[start]`. */
function matchKeyword(tokens: string[], start: number, index: KeywordIndex) {
  const maxEnd = Math.min(tokens.length, start + MAX_KEYWORD_WORD_COUNT);
  for (let end = maxEnd; end > start; end--) {
    const emoji = index.get(tokens.slice(start, end).join(' '));
    if (emoji) {
      return { emoji, end };
    }
  }
  return undefined;
}

/**
 * The first keyword wins ("Burgers and salad"), unless another follows it
 * directly and is therefore the head noun ("Noodle soup").
 */
function findEmoji(tokens: string[], index: KeywordIndex): string | undefined {
  let emoji: string | undefined;
  let start = 0;
  while (start < tokens.length) {
    const match = matchKeyword(tokens, start, index);
    if (!match && emoji) {
      break;
    }
    emoji = match?.emoji;
    start = match?.end ?? start + 1;
  }
  return emoji;
}

/** Memoized, because every visible row calls it on every render. */
export const findDinnerEmoji = weakMapMemoize(
  (name: string): string | undefined => {
    const tokens = splitTokens(name);
    return findEmoji(tokens, DISH_INDEX) ?? findEmoji(tokens, INGREDIENT_INDEX);
  },
);

/** Returns the emoji for `name`, or else its first letter or digit in upper case. */
export function getDinnerSymbol(name: string): string {
  return (
    findDinnerEmoji(name) ??
    name.toUpperCase().match(/[\p{L}\p{N}]\p{M}*/u)?.[0] ??
    SYMBOL_FOR_NAME_WITHOUT_LETTERS
  );
}
