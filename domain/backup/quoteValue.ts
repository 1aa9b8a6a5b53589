import { normalizeName } from '../names';

const MAX_QUOTED_LENGTH = 40;

/** Formats a value from a file as short, printable text on one line. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? '[…]' : '{…}';
  }
  if (typeof value !== 'string') {
    return String(value);
  }
  const ellipsis = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${normalizeName(value.slice(0, MAX_QUOTED_LENGTH))}${ellipsis}”`;
}
