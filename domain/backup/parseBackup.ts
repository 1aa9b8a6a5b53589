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
