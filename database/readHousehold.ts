import { compareByDate, compareById } from '../domain/sortedRows';
import type {
  Dinner,
  Household,
  MealLog,
  PlanEntry,
  Settings,
} from '../domain/types';
import type { DatabaseConnection } from './connection';

/** `Row` as SQLite returns it: booleans are 0 or 1, and arrays are JSON text. */
type Stored<Row> = {
  [Key in keyof Row]: Row[Key] extends boolean
    ? number
    : Row[Key] extends readonly unknown[]
      ? string
      : Row[Key];
};

/** The schema's constraints guarantee the shape of each row. */
function selectRows<Row>(
  connection: DatabaseConnection,
  sql: string,
): Stored<Row>[] {
  return connection.execute(sql) as Stored<Row>[];
}

function selectSingleRow<Row>(
  connection: DatabaseConnection,
  sql: string,
): Stored<Row> {
  const [row] = selectRows<Row>(connection, sql);
  if (!row) {
    throw new Error(`Expected one row from: ${sql}`);
  }
  return row;
}

export function readHousehold(connection: DatabaseConnection): Household {
  const dinners = selectRows<Dinner>(
    connection,
    `SELECT id, name, effort, frequencyDays, notes, archived, fixedWeekday, createdAt, updatedAt
     FROM Dinner`,
  );
  const logs = selectRows<MealLog>(
    connection,
    'SELECT id, date, kind, dinnerId, approximate, createdAt FROM MealLog',
  );
  const plans = selectRows<PlanEntry>(
    connection,
    'SELECT id, date, kind, dinnerId, status, source FROM PlanEntry ORDER BY date',
  );
  const rotation = selectSingleRow<Pick<Household, 'cycleServed'>>(
    connection,
    'SELECT cycleServed FROM RotationState',
  );
  const settings = selectSingleRow<Settings>(
    connection,
    `SELECT busyWeekdays, rotationMode, reminderOn, reminderWeekday, reminderTime,
       notificationId, proActive, proCheckedAt, lastExportDate
     FROM Settings`,
  );

  return {
    // Sorted here because SQLite orders ids by UTF-8 bytes, and the store by UTF-16 units.
    dinners: dinners
      .map(dinner => ({ ...dinner, archived: dinner.archived === 1 }))
      .sort(compareById),
    logs: logs
      .map(log => ({ ...log, approximate: log.approximate === 1 }))
      .sort(compareByDate),
    plans,
    cycleServed: JSON.parse(rotation.cycleServed),
    settings: {
      ...settings,
      busyWeekdays: JSON.parse(settings.busyWeekdays),
      reminderOn: settings.reminderOn === 1,
      proActive: settings.proActive === 1,
    },
  };
}
