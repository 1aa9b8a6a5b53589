import { serializeBackup } from '../domain/backup/backupFile';
import {
  TIMESTAMP,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
} from './builders';

/** What a phone holds before a restore or an erase. */
export const CURRENT_HOUSEHOLD = buildHousehold({
  dinners: [buildDinner('Chili'), buildDinner('Soup')],
  logs: [buildLog('Chili', getDate(-3))],
  plans: [buildPlan('Soup', getDate(2))],
  cycleServed: ['Soup'],
  settings: { busyWeekdays: [1], rotationMode: 'favourites' },
});

/** What `buildBackupText` holds by default. */
export const EXPORTED_HOUSEHOLD = buildHousehold({
  dinners: [buildDinner('Tacos')],
  logs: [buildLog('Tacos', '2027-01-05')],
  plans: [buildPlan('Tacos', '2027-01-15')],
  settings: { busyWeekdays: [4] },
});

const EXPORTED_CONTENT = JSON.parse(
  serializeBackup(EXPORTED_HOUSEHOLD, TIMESTAMP),
);

type Fields = Record<string, unknown>;

/** Returns a valid file with the top-level `fields` replaced. Undefined removes a field. */
export function buildBackupText(fields: Fields = {}): string {
  return JSON.stringify({ ...EXPORTED_CONTENT, ...fields });
}

/** Returns a file whose `table` has one copy of its valid row for each of `rowFields`. */
export function buildBackupWithRows(
  table: 'dinners' | 'logs' | 'plans',
  ...rowFields: Fields[]
): string {
  const [validRow] = EXPORTED_CONTENT[table];
  return buildBackupText({
    [table]: rowFields.map(fields => ({ ...validRow, ...fields })),
  });
}

export function buildDinnerFile(...rowFields: Fields[]): string {
  return buildBackupWithRows('dinners', ...rowFields);
}

export function buildLogFile(...rowFields: Fields[]): string {
  return buildBackupWithRows('logs', ...rowFields);
}

export function buildPlanFile(...rowFields: Fields[]): string {
  return buildBackupWithRows('plans', ...rowFields);
}

export function buildBackupWithSettings(fields: Fields): string {
  return buildBackupText({
    settings: { ...EXPORTED_CONTENT.settings, ...fields },
  });
}
