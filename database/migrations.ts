import { runTransaction, type DatabaseConnection } from './connection';

/** The statements of one schema version. The driver runs one statement per call. */
type Migration = readonly string[];

/** Entry N migrates to `user_version` N + 1. Never edit a released entry: append one. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE Dinner (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      nameKey TEXT NOT NULL UNIQUE,
      effort TEXT NOT NULL CHECK (effort IN ('quick', 'medium', 'involved')),
      frequencyDays INTEGER NOT NULL CHECK (frequencyDays IN (7, 14, 30, 60)),
      notes TEXT CHECK (length(notes) <= 200),
      archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
      fixedWeekday INTEGER UNIQUE CHECK (fixedWeekday BETWEEN 0 AND 6),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    // dinnerId has no foreign key because a log outlives its dinner.
    `CREATE TABLE MealLog (
      id TEXT PRIMARY KEY NOT NULL,
      date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
      kind TEXT NOT NULL CHECK (kind IN ('dinner', 'out', 'leftovers')),
      dinnerId TEXT CHECK (kind = 'dinner' OR dinnerId IS NULL),
      approximate INTEGER NOT NULL CHECK (approximate IN (0, 1)),
      createdAt TEXT NOT NULL
    )`,
    'CREATE UNIQUE INDEX MealLog_exactDate ON MealLog (date) WHERE approximate = 0',
    // The foreign key is deferred because a save deletes and reinserts its dinner.
    `CREATE TABLE PlanEntry (
      id TEXT PRIMARY KEY NOT NULL,
      date TEXT NOT NULL UNIQUE CHECK (date IS date(date, '+0 days')),
      kind TEXT NOT NULL CHECK (kind IN ('dinner', 'out', 'leftovers')),
      dinnerId TEXT REFERENCES Dinner (id) DEFERRABLE INITIALLY DEFERRED,
      status TEXT NOT NULL CHECK (status IN ('planned', 'done', 'skipped')),
      source TEXT NOT NULL CHECK (source IN ('manual', 'draft')),
      CHECK ((kind = 'dinner') = (dinnerId IS NOT NULL))
    )`,
    'CREATE INDEX PlanEntry_dinnerId ON PlanEntry (dinnerId)',
    `CREATE TABLE RotationState (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      cycleServed TEXT NOT NULL CHECK (json_valid(cycleServed))
    )`,
    "INSERT INTO RotationState (id, cycleServed) VALUES (1, '[]')",
    `CREATE TABLE Settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      busyWeekdays TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(busyWeekdays)),
      rotationMode TEXT NOT NULL DEFAULT 'equal' CHECK (rotationMode IN ('equal', 'favourites')),
      reminderOn INTEGER NOT NULL DEFAULT 0 CHECK (reminderOn IN (0, 1)),
      reminderWeekday INTEGER NOT NULL DEFAULT 0 CHECK (reminderWeekday BETWEEN 0 AND 6),
      reminderTime TEXT NOT NULL DEFAULT '17:00' CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24:00'),
      notificationId TEXT,
      proActive INTEGER NOT NULL DEFAULT 0 CHECK (proActive IN (0, 1)),
      proCheckedAt TEXT,
      lastExportDate TEXT
    )`,
    'INSERT INTO Settings (id) VALUES (1)',
  ],
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Configures `connection` and brings its schema up to date. */
export function prepareDatabase(connection: DatabaseConnection): void {
  const storedVersion = Number(
    connection.execute('PRAGMA user_version')[0]?.user_version,
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion);
  }
  connection.execute('PRAGMA foreign_keys = ON');
  // Overwrites deleted rows, so that erased data does not remain in the file.
  connection.execute('PRAGMA secure_delete = ON');

  MIGRATIONS.slice(storedVersion).forEach((statements, index) => {
    runTransaction(connection, () => {
      statements.forEach(statement => connection.execute(statement));
      connection.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
