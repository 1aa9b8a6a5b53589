import { findDinnerByName } from './dinnerLookup';
import type { LastHadDays } from './lastHad';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  countCodePoints,
  normalizeName,
  normalizeNotes,
} from './names';
import type { Dinner } from './types';

/** A dinner as the user typed it. */
export interface DinnerForm extends Pick<
  Dinner,
  'name' | 'effort' | 'frequencyDays' | 'archived' | 'fixedWeekday'
> {
  notes: string;
  /** Applies to a new dinner only. */
  lastHadDays: LastHadDays;
}

export const BLANK_DINNER_FORM: DinnerForm = {
  name: '',
  effort: 'medium',
  frequencyDays: 14,
  notes: '',
  archived: false,
  fixedWeekday: null,
  lastHadDays: null,
};

export function getDinnerForm(dinner: Dinner): DinnerForm {
  const { name, effort, frequencyDays, notes, archived, fixedWeekday } = dinner;
  return {
    name,
    effort,
    frequencyDays,
    notes: notes ?? '',
    archived,
    fixedWeekday,
    lastHadDays: null,
  };
}

export type NameError =
  | { reason: 'empty' | 'tooLong'; message: string }
  | { reason: 'duplicate'; message: string; existingDinner: Dinner };

/** `editedDinnerId` is the dinner that may keep its own name. */
export function validateName(
  text: string,
  dinners: readonly Dinner[],
  editedDinnerId?: string,
): NameError | null {
  const length = countCodePoints(normalizeName(text));
  if (length === 0) {
    return { reason: 'empty', message: 'Give this dinner a name.' };
  }
  if (length > MAX_NAME_LENGTH) {
    return {
      reason: 'tooLong',
      message: `A name can have up to ${MAX_NAME_LENGTH} characters. This one has ${length}.`,
    };
  }
  const existingDinner = findDinnerByName(dinners, text);
  if (existingDinner && existingDinner.id !== editedDinnerId) {
    const location = existingDinner.archived
      ? 'in your archive'
      : 'on your menu';
    return {
      reason: 'duplicate',
      message: `“${existingDinner.name}” is already ${location}.`,
      existingDinner,
    };
  }
  return null;
}

export function countNotesLength(text: string): number {
  return countCodePoints(normalizeNotes(text) ?? '');
}

/** Returns the message to show beside the field, or null when `text` is valid. */
export function validateNotes(text: string): string | null {
  return countNotesLength(text) > MAX_NOTES_LENGTH
    ? `Notes can have up to ${MAX_NOTES_LENGTH} characters.`
    : null;
}
