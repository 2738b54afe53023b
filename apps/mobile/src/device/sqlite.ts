import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { makeStorageRoom } from './storageRoom';

export interface SqliteFile {
  /** Runs statements that take no values and give no rows. */
  execute(statements: string): Promise<void>;
  query(statement: string, values: unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export async function openSqliteFile(name: string): Promise<SqliteFile> {
  await makeStorageRoom();
  const database = await openDatabaseAsync(name);
  return {
    execute: (statements) => database.execAsync(statements),
    async query(source, values) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(
          values as SQLiteBindValue[],
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

/** The file must be closed first. */
export const deleteSqliteFile = (name: string) => deleteDatabaseAsync(name);
