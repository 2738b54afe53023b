import type { Sql } from './database';

/** Builds a query once for each database. Building one costs Drizzle more than SQLite takes to run it. */
export function prepared<Query>(build: (sql: Sql) => Query): (sql: Sql) => Query {
  const built = new WeakMap<Sql, Query>();
  return (sql) => {
    const query = built.get(sql) ?? build(sql);
    built.set(sql, query);
    return query;
  };
}
