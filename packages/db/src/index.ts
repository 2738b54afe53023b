import { oncePer } from '@planner/shared';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export * from './schema';

/** A database or a transaction. Inside a transaction, use only the one that it hands you. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Reclaims space where the engine doesn't do so itself. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}

/** Builds a query once for each database or transaction, since building costs more than running. */
export const prepared = <Query>(build: (db: Db) => Query) => oncePer(build);
