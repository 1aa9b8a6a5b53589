import { safeParse } from 'valibot';
import type { Backup } from './backupFile';
import { backupSchema } from './backupSchema';
import { describeIssue } from './describeIssue';
import { findConflict } from './findConflict';

/** `cause` is one line for the user. */
export type BackupResult =
  { isValid: true; backup: Backup } | { isValid: false; cause: string };

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** A backup of `MAX_BACKUP_BYTES` has at most about 1.5 million. */
const MAX_JSON_VALUE_COUNT = 2_000_000;

function refuseFile(cause: string): BackupResult {
  return { isValid: false, cause };
}

/** Returns the refusal of an oversized file, or null when the file may be read. */
export function validateBackupSize(byteCount: number): BackupResult | null {
  if (byteCount <= MAX_BACKUP_BYTES) {
    return null;
  }
  const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
  return refuseFile(
    `The file is ${megabytes} MB. A backup can be up to ${MAX_BACKUP_MEGABYTES} MB.`,
  );
}

/**
 * Estimates the number of values from the delimiters that precede them. Parsing
 * 20 MB of empty arrays would allocate over 600 MB before the schema could refuse it.
 */
function hasTooManyValues(json: string): boolean {
  const delimiterPattern = /[[{,]/g;
  let valueCount = 0;
  while (valueCount <= MAX_JSON_VALUE_COUNT && delimiterPattern.test(json)) {
    valueCount += 1;
  }
  return valueCount > MAX_JSON_VALUE_COUNT;
}

function validateContent(content: unknown): BackupResult {
  const result = safeParse(backupSchema, content, { abortEarly: true });
  if (!result.success) {
    return refuseFile(describeIssue(result.issues[0]));
  }
  const { exportedAt, dinners, logs, plans, settings } = result.output;
  const backup = { exportedAt, dinners, logs, plans, settings };
  const conflict = findConflict(backup);
  return conflict ? refuseFile(conflict) : { isValid: true, backup };
}

/** A null `text` is a file that is not UTF-8. Never throws. */
export function parseBackup(text: string | null): BackupResult {
  if (text === null) {
    return refuseFile('This isn’t a text file in UTF-8, as backups are.');
  }
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') {
    return refuseFile('The file is empty.');
  }
  if (hasTooManyValues(json)) {
    return refuseFile('The file has far more entries than a backup can hold.');
  }
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return refuseFile(
      json.startsWith('{')
        ? 'The file is damaged or incomplete: it isn’t valid JSON.'
        : 'This is another kind of file. Backups are JSON files.',
    );
  }
  return validateContent(content);
}
