import RNFS from 'react-native-fs';
import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { DatabaseConnection, SqlRow } from '../database/connection';
import type { AppServices } from './types';

const DATABASE_NAME = 'dinnerwheel.sqlite';
/** Relative to the document directory. */
const DATABASE_DIRECTORY = 'database';

function openNitroConnection(): NitroSQLiteConnection {
  try {
    // The native connection survives a JavaScript reload and would block `open`.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws when no connection is open, as on every normal launch.
  }
  return NitroSQLite.open({
    name: DATABASE_NAME,
    location: DATABASE_DIRECTORY,
  });
}

function configureJournal(connection: DatabaseConnection): void {
  // A write-ahead log would keep erased rows until its frames are overwritten.
  connection.execute('PRAGMA journal_mode = TRUNCATE');
  connection.execute('PRAGMA synchronous = FULL');
  // Android has no temporary directory for the statement journal of a large write.
  connection.execute('PRAGMA temp_store = MEMORY');
}

export function createDatabaseOpener(): AppServices['openDatabase'] {
  // The library refuses a second `open`, so a retry reuses the connection.
  let openConnection: NitroSQLiteConnection | undefined;

  return async () => {
    await RNFS.mkdir(`${RNFS.DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    const nitroConnection = openConnection ?? openNitroConnection();
    openConnection = nitroConnection;

    const connection: DatabaseConnection = {
      execute: (sql, parameters = []) =>
        nitroConnection.execute<SqlRow>(sql, [...parameters]).rows._array,
    };
    configureJournal(connection);
    return connection;
  };
}
