import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database } from './index';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 7_140_001;

const reportLostConnection = (error: Error) =>
  console.error(`Lost a database connection: ${error.message}`);

export async function openPostgres(connectionString: string): Promise<Database> {
  const connection = { connectionString, connectionTimeoutMillis: 5000, keepAlive: true };
  await migrateAlone(new pg.Client(connection));
  const pool = new pg.Pool({
    ...connection,
    max: 10,
    statement_timeout: 60_000,
    // A copy that freezes mid-write must not hold an account's lock for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without these listeners a database restart would end the process.
  pool.on('connect', (client) => client.on('error', reportLostConnection));
  // The pool repeats what the client has just reported.
  pool.on('error', () => undefined);
  const db = drizzle(pool);
  // Drizzle never releases a connection whose BEGIN fails, so a few outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return { db, tidy: async () => undefined, close: () => pool.end() };
}

/** Copies that start together take turns. The lock ends with the connection. */
async function migrateAlone(client: pg.Client): Promise<void> {
  client.on('error', reportLostConnection);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}
