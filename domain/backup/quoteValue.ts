const MAX_QUOTED_LENGTH = 40;

function formatCharacter(character: string): string {
  if (/\s/.test(character)) {
    return ' ';
  }
  return /[\p{Cc}\p{Cs}]/u.test(character) ? '\uFFFD' : character;
}

/** Formats a value from a file as short, printable text on one line. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? '[…]' : '{…}';
  }
  if (typeof value !== 'string') {
    return String(value);
  }
  // A code point has at most two UTF-16 units.
  const characters = Array.from(
    value.slice(0, 2 * (MAX_QUOTED_LENGTH + 1)),
    formatCharacter,
  );
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
