import type { BaseIssue } from 'valibot';
import { BACKUP_VERSION } from './backupFile';
import { quoteValue } from './quoteValue';

const ROW_LABELS: Record<string, string> = {
  dinners: 'Dinner',
  logs: 'Logged meal',
  plans: 'Planned night',
};

/** A field that is not listed is called by its key. */
const FIELD_LABELS: Record<string, string> = {
  exportedAt: 'backup date',
  dinners: 'menu',
  logs: 'meal history',
  plans: 'meal plan',
  settings: 'settings section',
  id: 'ID',
  dinnerId: 'dinner ID',
  frequencyDays: 'frequency in days',
  notes: 'note',
  archived: '“archived” setting',
  fixedWeekday: 'fixed night',
  createdAt: 'date added',
  updatedAt: 'date changed',
  kind: 'kind of meal',
  approximate: '“approximate” setting',
  busyWeekdays: 'busy nights setting',
  rotationMode: 'rotation setting',
  reminderOn: 'reminder setting',
  reminderWeekday: 'reminder day',
  reminderTime: 'reminder time',
};

function describeField(
  key: string,
  value: unknown,
  issue: BaseIssue<unknown>,
): string {
  const label = FIELD_LABELS[key] ?? key;
  if (value === undefined || value === null) {
    return `${label} is missing`;
  }
  const predicate = issue.type === 'object' ? 'can’t be read' : issue.message;
  return `${label} ${quoteValue(value)} ${predicate}`;
}

/** Returns one sentence for the user about an issue of `backupSchema`. */
export function describeIssue(issue: BaseIssue<unknown>): string {
  const path = issue.path ?? [];
  const [section = 'format', child, rowField] = path.map(({ key }) =>
    String(key),
  );
  // `issue.input` is already normalized. The path holds the value in the file.
  const value = path.at(-1)?.value;

  if (section === 'format') {
    return 'This file wasn’t made by Dinnerwheel.';
  }
  if (
    section === 'version' &&
    typeof value === 'number' &&
    value > BACKUP_VERSION
  ) {
    return `It was made by a newer Dinnerwheel (backup version ${value}). Update the app, then try again.`;
  }

  const rowLabel = ROW_LABELS[section];
  if (rowLabel === undefined || child === undefined) {
    return `The ${describeField(child ?? section, value, issue)}.`;
  }
  const rowName = `${rowLabel} ${Number(child) + 1}`;
  return rowField === undefined
    ? `${rowName} can’t be read: ${quoteValue(value)}.`
    : `${rowName}: the ${describeField(rowField, value, issue)}.`;
}
