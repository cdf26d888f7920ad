import type { NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { NitroSQLite } from 'react-native-nitro-sqlite';

import type { SqlDatabase } from '../services/sql-database';
import { SerialQueue } from '../services/serial-queue';

const DATABASE_NAME = 'saylight.sqlite';
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** `drop` needs no connection, but on Android it removes only the named file. */
function deleteFileIfPresent(fileName: string): void {
  try {
    NitroSQLite.native.drop(fileName);
  } catch (error) {
    if (!String(error).includes('Database file not found')) {
      throw error;
    }
  }
}

export function createSqlDatabase(): SqlDatabase {
  // The library queues statements, but `close` throws while one is pending.
  const queue = new SerialQueue();
  let connection: NitroSQLiteConnection | null = null;

  function getConnection(): NitroSQLiteConnection {
    if (connection === null) {
      throw new Error(`${DATABASE_NAME} is not open.`);
    }
    return connection;
  }

  return {
    open: () =>
      queue.runTask(async () => {
        if (connection === null) {
          connection = NitroSQLite.open({ name: DATABASE_NAME });
          // Android gives SQLite no writable directory for temporary files.
          await connection.executeAsync('PRAGMA temp_store = MEMORY');
        }
      }),

    execute: (sql, parameters) =>
      queue.runTask(async () => {
        const { rows } = await getConnection().executeAsync(sql, parameters);
        return rows._array;
      }),

    executeBatch: statements =>
      queue.runTask(async () => {
        // The library rejects an empty batch.
        if (statements.length > 0) {
          await getConnection().executeBatchAsync(
            // `params` is a list of parameter lists: a bare `[]` would run the statement zero times.
            statements.map(({ sql, parameters = [] }) => ({
              query: sql,
              params: [parameters],
            })),
          );
        }
      }),

    deleteFiles: () =>
      queue.runTask(async () => {
        connection?.close();
        connection = null;
        for (const suffix of FILE_SUFFIXES) {
          deleteFileIfPresent(DATABASE_NAME + suffix);
        }
      }),
  };
}
