import { oncePer } from '@planner/shared';
import type { Sql } from './database';

/** Building a query costs Drizzle more than SQLite takes to run it. */
export const prepared = <Query>(build: (sql: Sql) => Query) => oncePer(build);
