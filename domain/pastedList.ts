import { validateName } from './dinnerForm';
import { getNameKey, normalizeName } from './names';
import type { Dinner } from './types';

export const MAX_PASTED_NAME_COUNT = 500;

/** Exceeds any list within the name limit. Longer text is refused unparsed. */
const MAX_TEXT_LENGTH = MAX_PASTED_NAME_COUNT * 200;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const COMMA = /[,，、،]\s*(?:and\s)?/;
const TRAILING_COMMA = /[,，、،]$/;

const BULLET = /[-*+>•◦‣⁃∙·●○▪▫■□–—]/;
const CHECKBOX = /\[[ xX✓]?\]|[☐☑☒✓✔✅⬜◻]/;
/** Requires punctuation, so that "3 bean chili", "5-spice" and "1.5 lb" stay whole. */
const NUMBERING = /\(?\d{1,3}(?:\)|[.:](?!\d)| [-–—] )/;
const LIST_MARKERS = new RegExp(
  `^(?:(?:${BULLET.source}|${CHECKBOX.source}|${NUMBERING.source})\uFE0F? ?)+`,
);

export type SkipReason = 'onMenu' | 'archived' | 'repeated' | 'tooLong';

export interface SkippedName {
  name: string;
  reason: SkipReason;
}

export type PastedList =
  | { isOverLimit: true }
  | { isOverLimit: false; names: string[]; skipped: SkippedName[] };

function extractNames(items: string[]): string[] {
  return items
    .map(item =>
      normalizeName(item)
        .replace(LIST_MARKERS, '')
        .replace(TRAILING_COMMA, '')
        .trim(),
    )
    .filter(name => name !== '');
}

/** Commas separate names only when `text` has a single non-blank line. */
function splitNames(text: string): string[] {
  const lines = extractNames(text.split(LINE_BREAK));
  return lines.length === 1
    ? extractNames(lines.flatMap(line => line.split(COMMA)))
    : lines;
}

function findSkipReason(
  name: string,
  dinners: readonly Dinner[],
): SkipReason | null {
  const error = validateName(name, dinners);
  if (error?.reason === 'duplicate') {
    return error.existingDinner.archived ? 'archived' : 'onMenu';
  }
  return error?.reason === 'tooLong' ? 'tooLong' : null;
}

/** Skipped names count towards `MAX_PASTED_NAME_COUNT`. */
export function parsePastedList(
  text: string,
  dinners: readonly Dinner[],
): PastedList {
  if (text.length > MAX_TEXT_LENGTH) {
    return { isOverLimit: true };
  }
  const pastedNames = splitNames(text);
  if (pastedNames.length > MAX_PASTED_NAME_COUNT) {
    return { isOverLimit: true };
  }

  const namesByKey = new Map<string, string>();
  const skipped: SkippedName[] = [];
  for (const name of pastedNames) {
    const key = getNameKey(name);
    const reason = namesByKey.has(key)
      ? 'repeated'
      : findSkipReason(name, dinners);
    if (reason) {
      skipped.push({ name, reason });
    } else {
      namesByKey.set(key, name);
    }
  }
  return { isOverLimit: false, names: [...namesByKey.values()], skipped };
}
