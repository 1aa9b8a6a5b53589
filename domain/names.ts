export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 200;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes zero-width spaces and unpaired surrogates, which SQLite cannot store. */
function removeInvisibleCharacters(text: string): string {
  // Tested per code point, because Babel's rewrite of \p{Cs} also consumes the preceding character.
  return Array.from(text)
    .filter(character => !/[\u200B\u2060\p{Cs}]/u.test(character))
    .join('');
}

export function normalizeName(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Keeps line breaks. Returns null for blank `text`. */
export function normalizeNotes(text: string): string | null {
  const notes = removeInvisibleCharacters(text)
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .trim()
    .normalize('NFC');
  return notes === '' ? null : notes;
}

/**
 * Two names are duplicates when their keys are equal. The round trip through
 * upper case also folds "ß" to "ss" and both Greek sigmas to one form. It turns
 * Turkish "İ" into "i" plus a combining dot, and can decompose other letters.
 */
export function getNameKey(name: string): string {
  return normalizeName(name)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}

/** Letters that Unicode decomposition leaves distinct from what people type for them. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Folds case and accents, for search and alphabetical order. */
export function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ςøłđæœ’]/g, letter => SEARCH_EQUIVALENTS[letter] ?? letter);
}
