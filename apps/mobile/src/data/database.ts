import { createTurns, type RecordKind } from '@planner/shared';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteFile } from '@/device/sqlite';
import { migrate } from './migrations';

export type Sql = SqliteRemoteDatabase;

/** What a query can watch: a kind of record, or the queue of unsent writes. */
export type Topic = RecordKind | 'outbox';

export interface Transaction {
  sql: Sql;
  newId(): string;
  /** Tells watchers, once the transaction has committed. */
  changed(topic: Topic): void;
}

export interface Database {
  read<Result>(query: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
  write<Result>(work: (transaction: Transaction) => PromiseLike<Result>): Promise<Result>;
  watch(topics: readonly Topic[], listener: () => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(file: SqliteFile, newId: () => string): Promise<Database> {
  // The larger cache keeps a search of years of memories in memory.
  await file.execute('PRAGMA cache_size = -32000');
  // Each read or write of the file is dear in a browser. Only a new file takes the larger pages.
  await file.execute('PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY');
  await migrate(file);
  const sql = drizzle(async (statement, values, method) => {
    const rows = await file.query(statement, values);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  const watchers = new Set<{ topics: readonly Topic[]; listener: () => void }>();

  // There is one connection, so a statement that slipped into another caller's transaction would
  // be rolled back with it. Everything takes its turn.
  const inTurn = createTurns();

  return {
    read: (query) => inTurn(() => query(sql)),

    async write(work) {
      const changes = new Set<Topic>();
      const result = await inTurn(async () => {
        await file.execute('BEGIN IMMEDIATE');
        try {
          const outcome = await work({ sql, newId, changed: (topic) => changes.add(topic) });
          await file.execute('COMMIT');
          return outcome;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and the first error is the one to tell.
          await Promise.allSettled([file.execute('ROLLBACK')]);
          throw error;
        }
      });
      for (const { topics, listener } of [...watchers]) {
        if (topics.some((topic) => changes.has(topic))) listener();
      }
      return result;
    },

    watch(topics, listener) {
      const watcher = { topics, listener };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    close: () => inTurn(() => file.close()),
  };
}
